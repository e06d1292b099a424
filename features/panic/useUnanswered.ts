import { panicUnansweredMs } from '@concierge/rules';
import { useEffect, useState } from 'react';

/** Whether an alarm that waits for an operator, raised at this time, has waited too long. */
export function useUnanswered(raisedAt: number | undefined): boolean {
  const [overdue, setOverdue] = useState<number>();
  useEffect(() => {
    if (raisedAt === undefined) return;
    // A phone whose clock is behind the server's must not wait longer for that.
    const waitMs = Math.min(panicUnansweredMs, raisedAt + panicUnansweredMs - Date.now());
    const timer = setTimeout(() => setOverdue(raisedAt), waitMs);
    return () => clearTimeout(timer);
  }, [raisedAt]);
  return raisedAt !== undefined && overdue === raisedAt;
}
