import { updateVehicle, useGetVehicle } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { QueryFallback, Screen } from '@concierge/ui';
import { useLocalSearchParams } from 'expo-router';
import { VehicleForm } from '../components/vehicleForm';
import { strings } from '../strings';

export function EditVehicleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const t = useStrings(strings);
  const query = useGetVehicle(id);
  return query.data ? (
    <VehicleForm title={t('edit')} initial={query.data} save={(details) => updateVehicle(id, details)} />
  ) : (
    <Screen title={t('edit')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
