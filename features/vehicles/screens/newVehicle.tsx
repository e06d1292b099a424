import { createVehicle } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { VehicleForm } from '../components/vehicleForm';
import { refreshVehicles } from '../refreshVehicles';
import { strings } from '../strings';

export function NewVehicleScreen() {
  const t = useStrings(strings);
  return (
    <VehicleForm
      title={t('add')}
      link={links.newVehicle}
      defaultValues={{ plate: '', make: '', model: '', color: '', type: 'car' }}
      save={(values, { request }) => createVehicle(values, request).finally(refreshVehicles)}
      createdLink={links.vehicle}
    />
  );
}
