import type { Period } from '@concierge/rules';
import { hashKey } from '@tanstack/react-query';
import { pathOf, queryClient } from './queryClient';

/**
 * For a dated list that failed with nothing to show: the period of it that was loaded last. "The last 30 days" are
 * other days each morning, so without this a resident who is offline could not find yesterday's copy.
 * The copy has no other filter than `kept`.
 */
export function savedInstead(
  { data, error }: { data: unknown; error: unknown },
  path: string,
  kept: Record<string, string> = {},
): Period | undefined {
  if (data !== undefined || !error) return undefined;
  const copy = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => pathOf(query) === path && !!query.state.data })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(({ queryKey }) => queryKey.at(-1) as Period)
    .find(({ from, to, ...narrowing }) => to && hashKey([narrowing]) === hashKey([kept]));
  return copy && { from: copy.from, to: copy.to };
}
