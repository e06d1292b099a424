import { type Remote, useListRemotes } from '@concierge/client';
import { needsBattery } from './condition';

const lowFirst = ({ items }: { items: Remote[] }) =>
  [...items].sort((a, b) => Number(needsBattery(b)) - Number(needsBattery(a)));

/** The unit's remotes, those that need a battery first. A unit has a handful, so one page holds them all. */
export function useRemotes() {
  return useListRemotes({ limit: 200 }, { query: { select: lowFirst } });
}
