import type { Visitor } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import {
  documentField,
  isDocumentCorrection,
  isPlaceholderDocument,
  isSamePerson,
  links,
  type Named,
} from '@concierge/rules';
import { Banner, useSettledText } from '@concierge/ui';
import { router } from 'expo-router';
import { strings } from '../strings';
import { useHolders } from '../useHolders';
import { OtherPass } from './otherPass';

function EditNotice({ edited, person }: { edited: Visitor; person: Named }) {
  const t = useStrings(strings);
  const { name } = edited;
  if (!isDocumentCorrection(edited, person))
    return <Banner tone="warning" message={t('becomesSomeoneElse', { name })} />;
  return (
    <Banner
      message={t('correction.body', { name })}
      action={{ label: t('correction.add'), onPress: () => router.replace(links.newVisitor) }}
    />
  );
}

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
      {edited && <EditNotice edited={edited} person={person} />}
      {pass && <OtherPass pass={pass} wording="already" />}
      {someoneElse && !isPlaceholderDocument(person.document) && (
        <Banner tone="warning" message={t('documentHeld', { name: someoneElse.name })} />
      )}
    </>
  );
}
