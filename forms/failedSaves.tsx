import { common, useStrings } from '@concierge/i18n';
import { asFailure, Banner, Column } from '@concierge/ui';
import { router, useIsFocused } from 'expo-router';
import { use } from 'react';
import { dismissFailedSave, draftKey, type FailedSave, ResidentIdContext, useFailedSaves } from './drafts';

function FailedSaveBanner({ save }: { save: FailedSave }) {
  const t = useStrings(common);
  const isChosenUnit = save.residentId === use(ResidentIdContext);
  const { title, link, error } = save;
  if (!useIsFocused()) return null;
  const message = t(asFailure(error).recordId ? 'draft.firstTrySaved' : 'draft.failed', { title });
  return (
    <Column paddingHorizontal="margin" paddingVertical="gap">
      <Banner
        tone="danger"
        message={message}
        action={isChosenUnit ? { label: t('draft.open'), onPress: () => router.navigate(link) } : undefined}
        onClose={() => dismissFailedSave(draftKey(save))}
      />
    </Column>
  );
}

/** Tells of a save that failed after its form was left. A toast is too brief for that, and a dialog would block Panic. */
export function FailedSaves() {
  const latest = useFailedSaves((failures) => failures.at(-1));
  return latest ? <FailedSaveBanner save={latest} /> : null;
}
