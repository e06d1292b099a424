import { getOtherSignIns, signOutOtherDevices } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { ConfirmButton } from '@concierge/ui';
import { strings } from '../strings';

export function SignOutOthersButton() {
  const t = useStrings(strings);
  async function question() {
    const { shared_with } = await getOtherSignIns();
    const shared = shared_with.map((name) => t('signOutOthers.shared', { name }));
    return {
      title: t('signOutOthers.title'),
      body: [t('signOutOthers.body'), ...shared, t('signOutOthers.sim')].join('\n\n'),
      action: t('signOutOthers.action'),
    };
  }
  return (
    <ConfirmButton
      label={t('signOutOthers.label')}
      question={question}
      onConfirm={() => signOutOtherDevices()}
      done={t('signOutOthers.done')}
    />
  );
}
