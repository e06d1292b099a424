import { createVehicle, useIdempotencyKey } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { VehicleForm } from '../components/vehicleForm';
import { strings } from '../strings';

export function NewVehicleScreen() {
  const t = useStrings(strings);
  const { idempotencyKey } = useIdempotencyKey();
  return (
    <VehicleForm
      title={t('add')}
      initial={{ plate: '', make: '', model: '', color: '', type: 'car' }}
      save={(details) => createVehicle(details, { idempotencyKey })}
    />
  );
}
