import { useListVehiclesInfinite } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { AddButton, List, Screen, useAddAction } from '@concierge/ui';
import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { VehicleCard } from '../components/vehicleCard';
import { strings } from '../strings';

export function VehiclesScreen() {
  const t = useStrings(strings);
  const query = useListVehiclesInfinite();
  const add = useAddAction(t('add'), links.newVehicle);
  return (
    <Screen title={t('title')} scroll={false} action={<AddButton {...add} />}>
      <List
        query={query}
        keyOf={({ id }) => id}
        renderItem={(vehicle) => <VehicleCard vehicle={vehicle} />}
        empty={{ icon: faCar, title: t('empty.title'), body: t('empty.body'), action: add }}
      />
    </Screen>
  );
}
