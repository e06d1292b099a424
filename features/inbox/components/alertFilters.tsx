import { useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { alertTypes } from '@concierge/rules';
import { Chip, ChipRow } from '@concierge/ui';
import { setAlertFilter, useAlertFilter } from '../alertFilter';
import { strings } from '../strings';

export function AlertFilters() {
  const filter = useAlertFilter();
  const t = useStrings(strings);
  const { plate_rotation_city } = useResident().condominium;
  return (
    <ChipRow onClear={filter.type || filter.unread ? () => setAlertFilter({}) : undefined}>
      <Chip
        label={t('onlyUnread')}
        selected={!!filter.unread}
        onPress={() => setAlertFilter({ ...filter, unread: filter.unread ? undefined : 'true' })}
      />
      {alertTypes
        .filter((type) => type !== 'plate_rotation' || plate_rotation_city)
        .map((type) => (
          <Chip
            key={type}
            label={t(`types.${type}`)}
            selected={filter.type === type}
            onPress={() => setAlertFilter({ ...filter, type: filter.type === type ? undefined : type })}
          />
        ))}
    </ChipRow>
  );
}
