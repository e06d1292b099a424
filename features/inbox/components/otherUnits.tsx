import { unitNameOf, useOwnRecords, useUnread } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { Banner } from '@concierge/ui';
import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { strings } from '../strings';
import { useSwitchUnit } from '../useOpenAlert';

/** Points to unread alerts in the person's other units. */
export function OtherUnits() {
  const t = useStrings(strings);
  const own = useOwnRecords();
  const switchUnit = useSwitchUnit();
  return useUnread().elsewhere.map(({ resident, count }) => (
    <Banner
      key={resident.id}
      icon={faBuilding}
      message={t('elsewhere', { count, unit: unitNameOf(resident, own) })}
      action={{ label: t('switch'), onPress: () => switchUnit(resident.id) }}
    />
  ));
}
