import { useEffect, useState } from 'react';

/** Too short to notice, and long enough for the frame to reach the screen and for the tap's requests to leave. */
const graceMs = 100;

/** Runs once what has just been rendered is on screen. Returns how to call it off. */
export function afterPaint(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work, graceMs)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** The value as it was last painted, for work that can follow. React may render a deferred value before the paint. */
export function usePainted<Value>(value: Value): Value {
  const [painted, setPainted] = useState(value);
  useEffect(() => (painted === value ? undefined : afterPaint(() => setPainted(value))), [painted, value]);
  return painted;
}
