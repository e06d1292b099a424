import type { TicketFrame } from '@concierge/rules';
import { useEffect, useEffectEvent } from 'react';

type FrameListener = (frame: TicketFrame) => void;

const listeners = new Set<FrameListener>();

export function onFrame(listener: FrameListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function emitFrame(frame: TicketFrame): void {
  for (const listener of listeners) listener(frame);
}

/** Hears the server's frames while mounted. After a `ready` frame, some may have been missed. */
export function useFrames(listener: FrameListener): void {
  const hear = useEffectEvent(listener);
  useEffect(() => onFrame((frame) => hear(frame)), []);
}
