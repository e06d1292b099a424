import type { Visitor } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { documentField, isPlaceholderDocument, isSamePerson, type Named } from '@concierge/rules';
import { Banner, useSettledText } from '@concierge/ui';
import { strings } from '../strings';
import { useHolders } from '../useHolders';
import { OtherPass } from './otherPass';

/** What a resident should know about the typed name and document before saving. None of it stops the save. */
export function PersonNotices({ typed, edited }: { typed: Named; edited?: Visitor }) {
  const t = useStrings(strings);
  const name = useSettledText(typed.name);
  const document = documentField.safeParse(useSettledText(typed.document)).data;
  const person = name && document ? { name, document } : undefined;
  const { pass, someoneElse } = useHolders(person, edited?.id);
  if (!person || (edited && isSamePerson(edited, person))) return null;
  return (
    <>
      {edited && <Banner tone="warning" message={t('becomesSomeoneElse', { name: edited.name })} />}
      {pass && <OtherPass pass={pass} wording="already" />}
      {someoneElse && !isPlaceholderDocument(person.document) && (
        <Banner tone="warning" message={t('documentHeld', { name: someoneElse.name })} />
      )}
    </>
  );
}
