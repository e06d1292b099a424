import { updateVehicle, useVehicle } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { QueryFallback, Screen } from '@concierge/ui';
import { useLocalSearchParams } from 'expo-router';
import { VehicleForm } from '../components/vehicleForm';
import { refreshVehicles } from '../refreshVehicles';
import { strings } from '../strings';

export function EditVehicleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const t = useStrings(strings);
  const query = useVehicle(id);
  if (!query.data)
    return (
      <Screen title={t('edit')}>
        <QueryFallback query={query} />
      </Screen>
    );

  const { plate, make, model, color, type } = query.data;
  return (
    <VehicleForm
      title={t('edit')}
      link={links.editVehicle(id)}
      defaultValues={{ plate, make, model, color, type }}
      save={(_values, { changes, request }) => updateVehicle(id, changes, request).finally(refreshVehicles)}
    />
  );
}
