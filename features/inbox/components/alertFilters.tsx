import { useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { type AlertType, alertTypes } from '@concierge/rules';
import { Chip, ChipRow } from '@concierge/ui';
import { strings } from '../strings';

export interface AlertFilter {
  type?: AlertType;
  unread?: 'true';
}

export function AlertFilters({
  filter,
  onChange,
}: {
  filter: AlertFilter;
  onChange: (filter: AlertFilter) => void;
}) {
  const t = useStrings(strings);
  const { plate_rotation_city } = useResident().condominium;
  return (
    <ChipRow onClear={filter.type || filter.unread ? () => onChange({}) : undefined}>
      <Chip
        label={t('onlyUnread')}
        selected={!!filter.unread}
        onPress={() => onChange({ ...filter, unread: filter.unread ? undefined : 'true' })}
      />
      {alertTypes
        .filter((type) => type !== 'plate_rotation' || plate_rotation_city)
        .map((type) => (
          <Chip
            key={type}
            label={t(`types.${type}`)}
            selected={filter.type === type}
            onPress={() => onChange({ ...filter, type: filter.type === type ? undefined : type })}
          />
        ))}
    </ChipRow>
  );
}
