import { signOutOtherDevices } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { ConfirmButton } from '@concierge/ui';
import { strings } from '../strings';

export function SignOutOthersButton() {
  const t = useStrings(strings);
  return (
    <ConfirmButton
      label={t('signOutOthers.label')}
      question={{
        title: t('signOutOthers.title'),
        body: t('signOutOthers.body'),
        action: t('signOutOthers.action'),
      }}
      onConfirm={() => signOutOtherDevices()}
      done={t('signOutOthers.done')}
    />
  );
}
