import { useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { Screen } from '@concierge/ui';
import { AlertToggles } from '../components/alertToggles';
import { DetailsForm } from '../components/detailsForm';
import { ProfilePhoto } from '../components/profilePhoto';
import { SignOutButton } from '../components/signOutButton';
import { strings } from '../strings';

export function ProfileScreen() {
  const t = useStrings(strings);
  const { id } = useResident();
  return (
    <Screen large title={t('title')}>
      <ProfilePhoto />
      <DetailsForm key={id} />
      <AlertToggles />
      <SignOutButton />
    </Screen>
  );
}
