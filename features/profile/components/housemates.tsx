import { useListHousemates, useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { useRefreshOnReturn } from '@concierge/navigation';
import { Group, ValueRow } from '@concierge/ui';
import { strings } from '../strings';

/** Lets a resident spot someone whose move-out the office forgot. */
export function Housemates() {
  const t = useStrings(strings);
  const { unit } = useResident();
  const { data, isLoading, refetch } = useListHousemates();
  useRefreshOnReturn(refetch);
  if (data?.names === null) return null;
  const names = data?.names ?? [];
  const fallback = isLoading ? 'loading' : 'unknown';
  return (
    <Group
      title={t('housemates.title', { unit: unit.label })}
      note={names.length > 0 ? t('housemates.note') : undefined}
    >
      {names.map((name, index) => (
        <ValueRow key={index} label={name} />
      ))}
      {names.length === 0 && <ValueRow label={t(`housemates.${data ? 'nobody' : fallback}`)} />}
    </Group>
  );
}
