import type { Vehicle } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { AgendaCard, IconBadge } from '@concierge/ui';
import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { faMotorcycle } from '@fortawesome/free-solid-svg-icons/faMotorcycle';
import { links } from '@concierge/rules';
import { router } from 'expo-router';
import { statusTones } from '../statusTones';
import { strings } from '../strings';

const icons = { car: faCar, motorcycle: faMotorcycle };

export function VehicleCard({
  vehicle: { id, plate, make, model, color, type, status },
}: {
  vehicle: Vehicle;
}) {
  const t = useStrings(strings);
  return (
    <AgendaCard
      leading={<IconBadge icon={icons[type]} />}
      title={plate}
      detail={`${make} ${model} · ${color}`}
      status={{ label: t(`status.${status}`), tone: statusTones[status] }}
      onPress={() => router.navigate(links.vehicle(id))}
    />
  );
}
