import { endSession } from '@concierge/client';
import { common, useStrings } from '@concierge/i18n';
import { Button, confirm } from '@concierge/ui';
import { strings } from '../strings';

export function SignOutButton() {
  const t = useStrings(strings);
  const action = useStrings(common)('signOut');
  const signOut = async () => {
    if (await confirm({ title: t('signOut.title'), body: t('signOut.body'), action, destructive: true }))
      await endSession();
  };
  return <Button variant="destructive" label={action} onPress={signOut} />;
}
