import type { Direction } from '@concierge/rules';
import { useSettledText } from '@concierge/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

/** What a link from a report can ask for, besides the period. */
type EntriesParams = { person?: string; visitor_id?: string; name_only?: 'true' };

/** Everything that narrows Entries within its period. */
export function useEntryFilters() {
  const { person: carried, visitor_id, name_only } = useLocalSearchParams<EntriesParams>();
  const [typed, setTyped] = useState(carried ?? '');
  const [direction, setDirection] = useState<Direction>();
  // A name does not stay in the route, which a browser would keep in its history.
  useEffect(() => {
    if (carried) router.setParams({ person: undefined });
  }, [carried]);
  const clearLinked = () => router.setParams({ visitor_id: undefined, name_only: undefined });
  return {
    params: { person: useSettledText(typed) || undefined, direction, visitor_id, name_only },
    typed,
    setTyped,
    setDirection,
    clearLinked,
    clear() {
      setTyped('');
      setDirection(undefined);
      clearLinked();
    },
  };
}
