import { useResident, type Vehicle } from '@concierge/client';
import { useLanguage, useStrings } from '@concierge/i18n';
import { capitalize, restrictedWeekday, rotationAlertTime, weekdayNames } from '@concierge/rules';
import { Banner, Group, StatusWord, ValueRow } from '@concierge/ui';
import { statusTones } from '../statusTones';
import { strings } from '../strings';

export function VehicleFacts({ vehicle }: { vehicle: Vehicle }) {
  const t = useStrings(strings);
  const weekday = weekdayNames[useLanguage()][restrictedWeekday(vehicle.plate)];
  const { condominium } = useResident();
  const { status, type } = vehicle;
  return (
    <>
      {status === 'removal_requested' && <Banner message={t('removal.pending')} />}
      <Group>
        <ValueRow
          label={t('field.status')}
          value={<StatusWord label={t(`status.${status}`)} tone={statusTones[status]} />}
        />
        <ValueRow label={t('field.type')} value={t(`type.${type}`)} />
        {(['make', 'model', 'color'] as const).map((name) => (
          <ValueRow key={name} label={t(`field.${name}`)} value={vehicle[name]} />
        ))}
      </Group>
      {condominium.plate_rotation_city && status === 'active' && weekday && (
        <Group note={t('rotation.note', { time: rotationAlertTime })}>
          <ValueRow label={t('rotation.label')} value={capitalize(weekday)} />
        </Group>
      )}
    </>
  );
}
