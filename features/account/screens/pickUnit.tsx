import { endSession, isShared, useAccount } from '@concierge/client';
import { common, useStrings } from '@concierge/i18n';
import { Button, Screen } from '@concierge/ui';
import { faCity } from '@fortawesome/free-solid-svg-icons/faCity';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { Intro } from '../components/intro';
import { UnitChoices } from '../components/unitChoices';
import { strings } from '../strings';

const icons = { units: faCity, people: faUserGroup };

export function PickUnitScreen() {
  const t = useStrings(strings);
  const shared = useStrings(common);
  const choice = isShared(useAccount().residents) ? 'people' : 'units';
  return (
    <Screen footer={<Button variant="plain" label={shared('signOut')} onPress={endSession} />}>
      <Intro icon={icons[choice]} title={t(`${choice}.title`)} body={t(`${choice}.body`)} />
      <UnitChoices />
    </Screen>
  );
}
