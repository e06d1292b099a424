import { type CommonArea, useListCommonAreas } from '@concierge/client';

const byName = ({ items }: { items: CommonArea[] }) =>
  [...items].sort((a, b) => a.name.localeCompare(b.name));

/** A condominium has a handful of areas, so one page holds them all. */
export function useAreas() {
  return useListCommonAreas({ limit: 200 }, { query: { select: byName } });
}
