import { endSession } from '@concierge/client';
import { common, useStrings } from '@concierge/i18n';
import { Button, Screen } from '@concierge/ui';
import { faCity } from '@fortawesome/free-solid-svg-icons/faCity';
import { Intro } from '../components/intro';
import { UnitChoices } from '../components/unitChoices';
import { strings } from '../strings';

export function PickUnitScreen() {
  const t = useStrings(strings);
  const shared = useStrings(common);
  return (
    <Screen footer={<Button variant="plain" label={shared('signOut')} onPress={endSession} />}>
      <Intro icon={faCity} title={t('units.title')} body={t('units.body')} />
      <UnitChoices />
    </Screen>
  );
}
