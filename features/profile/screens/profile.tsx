import { usePrivacyUrl, useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { Column, PrivacyLink, Screen } from '@concierge/ui';
import { AlertToggles } from '../components/alertToggles';
import { DetailsForm } from '../components/detailsForm';
import { Housemates } from '../components/housemates';
import { ProfilePhoto } from '../components/profilePhoto';
import { SignOutButton } from '../components/signOutButton';
import { SignOutOthersButton } from '../components/signOutOthersButton';
import { strings } from '../strings';

export function ProfileScreen() {
  const t = useStrings(strings);
  const { id } = useResident();
  const privacyUrl = usePrivacyUrl();
  return (
    <Screen large title={t('title')}>
      <ProfilePhoto />
      <DetailsForm key={id} />
      <Housemates />
      <AlertToggles />
      <Column gap="gap">
        <SignOutOthersButton />
        <SignOutButton />
        <PrivacyLink url={privacyUrl} />
      </Column>
    </Screen>
  );
}
