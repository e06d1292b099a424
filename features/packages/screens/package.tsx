import { usePackage } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { Detail, Group, LinkRow, Screen, useDates, ValueRow } from '@concierge/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { PackageCard } from '../components/packageCard';
import { strings } from '../strings';

export function PackageScreen() {
  const t = useStrings(strings);
  const dates = useDates();
  const query = usePackage(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={t('one')} scroll={false}>
      <Detail query={query} gone={t('gone')}>
        {(parcel) => (
          <>
            <PackageCard parcel={parcel} />
            <Group>
              <ValueRow label={t('receivedAt')} value={dates.instant(parcel.received_at)} />
              {parcel.picked_up_at && (
                <ValueRow label={t('collectedAt')} value={dates.instant(parcel.picked_up_at)} />
              )}
            </Group>
            <Group>
              <LinkRow label={t('all')} onPress={() => router.dismissTo(links.packages)} />
            </Group>
          </>
        )}
      </Detail>
    </Screen>
  );
}
