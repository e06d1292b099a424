import { useVisitor, useResident, type Visitor } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { useStrings } from '@concierge/i18n';
import { identityOf, links } from '@concierge/rules';
import { Button, Detail, Group, IconButton, LinkRow, Screen, useAddAction } from '@concierge/ui';
import { faChartColumn } from '@fortawesome/free-solid-svg-icons/faChartColumn';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { router, useLocalSearchParams } from 'expo-router';
import { CancelVisitor } from '../components/cancelVisitor';
import { OtherPass } from '../components/otherPass';
import { SendQr } from '../components/sendQr';
import { VisitorFacts } from '../components/visitorFacts';
import { strings } from '../strings';
import { useExpiry } from '../useExpiry';
import { useHolders } from '../useHolders';

export function VisitorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const t = useStrings(strings);
  const online = useOnline();
  const { condominium } = useResident();
  const query = useVisitor(id);
  const { data } = query;
  const { pass: otherPass } = useHolders(data, id);
  useExpiry([data, otherPass].filter((pass) => !!pass));
  const inviteAgain = useAddAction(t('inviteAgain'), links.inviteAgain(id));
  const mainAction = (visitor: Visitor) => {
    if (visitor.status !== 'active') return <Button {...inviteAgain} />;
    // An edit into another person voids the code on show, so the key closes its sheet.
    const person = `${visitor.document} ${identityOf(visitor)}`;
    return condominium.qr_access_enabled && <SendQr key={person} visitor={visitor} />;
  };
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
            onPress={() => router.navigate(links.editVisitor(id))}
          />
        )
      }
      footer={data && mainAction(data)}
    >
      <Detail query={query} gone={t('gone')}>
        {(visitor) => (
          <>
            {otherPass && <OtherPass pass={otherPass} wording="another" />}
            <VisitorFacts visitor={visitor} />
            <Group>
              <LinkRow
                icon={faChartColumn}
                label={t('report')}
                onPress={() => router.navigate(links.visitorReport(id))}
              />
            </Group>
            {visitor.status === 'active' && <CancelVisitor visitor={visitor} otherPass={otherPass} />}
          </>
        )}
      </Detail>
    </Screen>
  );
}
