import { useResident } from '@concierge/client';
import { useLanguage, useStrings } from '@concierge/i18n';
import { Chip, ChipRow, useFeatureAlerts } from '@concierge/ui';
import { setAlertFilter, useAlertFilter } from '../alertFilter';
import { strings } from '../strings';

export function AlertFilters() {
  const filter = useAlertFilter();
  const t = useStrings(strings);
  const language = useLanguage();
  const { condominium } = useResident();
  const alerts = useFeatureAlerts().filter(({ chipShownWhen }) => chipShownWhen?.(condominium) ?? true);
  return (
    <ChipRow onClear={filter.type || filter.unread ? () => setAlertFilter({}) : undefined}>
      <Chip
        label={t('onlyUnread')}
        selected={!!filter.unread}
        onPress={() => setAlertFilter({ ...filter, unread: filter.unread ? undefined : 'true' })}
      />
      {alerts.map(({ type, chip }) => (
        <Chip
          key={type}
          label={chip[language]}
          selected={filter.type === type}
          onPress={() => setAlertFilter({ ...filter, type: filter.type === type ? undefined : type })}
        />
      ))}
    </ChipRow>
  );
}
