import { haptics } from '@concierge/device';
import { panicHoldMs } from '@concierge/rules';
import { useEffect, useEffectEvent, useState } from 'react';

const frameMs = 33;

/** Times a press. `heldMs` is undefined while nothing is held, and letting go early starts over. */
export function useHold(onHeld: () => void) {
  const [heldMs, setHeldMs] = useState<number>();
  const holding = heldMs !== undefined;
  const finish = useEffectEvent(() => {
    setHeldMs(undefined);
    haptics.heavy();
    onHeld();
  });

  useEffect(() => {
    if (!holding) return;
    const began = Date.now();
    const drawing = setInterval(
      () => setHeldMs((held) => (held === undefined ? held : Date.now() - began)),
      frameMs,
    );
    const timer = setTimeout(() => finish(), panicHoldMs);
    return () => {
      clearInterval(drawing);
      clearTimeout(timer);
    };
  }, [holding]);

  return { heldMs, press: () => setHeldMs(0), release: () => setHeldMs(undefined) };
}
