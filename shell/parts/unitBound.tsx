import { useResident } from '@concierge/client';
import { useNavigation, useRoute } from 'expo-router';
import { type PropsWithChildren, useEffect, useState } from 'react';

/** Closes its screen when the unit changes, so that one unit's record or form never acts on another. */
export function UnitBound({ children }: PropsWithChildren) {
  const { id } = useResident();
  const [openedFor] = useState(id);
  const navigation = useNavigation();
  const { key } = useRoute();
  const stale = id !== openedFor;
  useEffect(() => {
    // Naming the source removes this screen alone, and spares one just opened for the new unit.
    if (stale)
      navigation.dispatch({
        type: 'POP',
        payload: { count: 1 },
        source: key,
        target: navigation.getState()?.key,
      });
  }, [stale, navigation, key]);
  return stale ? null : children;
}
