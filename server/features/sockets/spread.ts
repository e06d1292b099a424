/** The time allowed for answering one app's refetch. */
const msPerApp = 20;
const longestMs = 30_000;

/** A change in one household is fetched at once, even while a crowd is being spread. */
const householdApps = 10;

/** Gives a function that says over how long some apps should spread their refetches, counting those told just before. */
export function refetchSpreader() {
  let busyUntil = 0;
  return (apps: number, now: Date): number | undefined => {
    if (apps <= householdApps) return undefined;
    const spreadMs = Math.min(Math.max(busyUntil - now.getTime(), 0) + apps * msPerApp, longestMs);
    busyUntil = now.getTime() + spreadMs;
    return spreadMs;
  };
}
