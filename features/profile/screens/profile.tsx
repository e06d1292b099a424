import { useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { AgendaCard, IconBadge, Screen } from '@concierge/ui';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { AlertToggles } from '../components/alertToggles';
import { SignOutButton } from '../components/signOutButton';
import { strings } from '../strings';

export function ProfileScreen() {
  const t = useStrings(strings);
  const { name, unit, condominium } = useResident();
  return (
    <Screen large title={t('title')}>
      <AgendaCard
        title={name}
        detail={`${unit.label} · ${condominium.name}`}
        leading={<IconBadge icon={faUser} size={52} />}
      />
      <AlertToggles />
      <SignOutButton />
    </Screen>
  );
}
