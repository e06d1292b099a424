import { lookUpVisitors } from '@concierge/client';
import { isSamePerson, type Named } from '@concierge/rules';
import { skipToken, useQuery } from '@tanstack/react-query';

/**
 * The unit's registrations of a cleaned document, apart from the one with `ownId`: a `pass` that lets this person in,
 * and someone else who holds the document.
 */
export function useHolders(person: Named | undefined, ownId?: string) {
  const document = person?.document;
  const { data } = useQuery({
    queryKey: ['/visitors/lookup', document],
    queryFn: document ? () => lookUpVisitors({ document }) : skipToken,
    meta: { saved: false },
  });
  if (!person || !data) return {};
  const others = data.items.filter(({ id }) => id !== ownId);
  return {
    pass: others.findLast((other) => other.status === 'active' && isSamePerson(other, person)),
    someoneElse: others.find((other) => !isSamePerson(other, person)),
  };
}
