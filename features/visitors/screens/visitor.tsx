import { useGetVisitor, useResident } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { Detail, Group, IconButton, LinkRow, Screen } from '@concierge/ui';
import { faChartColumn } from '@fortawesome/free-solid-svg-icons/faChartColumn';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { router, useLocalSearchParams } from 'expo-router';
import { CancelVisitor } from '../components/cancelVisitor';
import { SendQr } from '../components/sendQr';
import { VisitorFacts } from '../components/visitorFacts';
import { strings } from '../strings';

export function VisitorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const t = useStrings(strings);
  const online = useOnline();
  const { condominium } = useResident();
  const query = useGetVisitor(id);
  const { data } = query;
  return (
    <Screen
      title={data?.name ?? t('one')}
      scroll={false}
      action={
        data &&
        data.status !== 'cancelled' && (
          <IconButton
            icon={faPen}
            label={t('edit')}
            disabled={!online}
            onPress={() => router.push(links.editVisitor(id))}
          />
        )
      }
      footer={data?.status === 'active' && condominium.qr_access_enabled && <SendQr visitor={data} />}
    >
      <Detail query={query}>
        {(visitor) => (
          <>
            <VisitorFacts visitor={visitor} />
            <Group>
              <LinkRow
                icon={faChartColumn}
                label={t('report')}
                onPress={() => router.push(links.visitorReport(id))}
              />
            </Group>
            {visitor.status === 'active' && <CancelVisitor visitor={visitor} />}
          </>
        )}
      </Detail>
    </Screen>
  );
}
