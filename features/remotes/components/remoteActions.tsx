import {
  getGetRemoteQueryKey,
  refreshLists,
  type Remote,
  useReportBatteryChanged,
  useResident,
} from '@concierge/client';
import { useOnline } from '@concierge/device';
import { useStrings } from '@concierge/i18n';
import { links } from '@concierge/rules';
import { Button, CallConcierge, Column, toast } from '@concierge/ui';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { router } from 'expo-router';
import { strings } from '../strings';

function BatteryChangedButton({ id }: { id: string }) {
  const t = useStrings(strings);
  const online = useOnline();
  const report = useReportBatteryChanged({
    mutation: {
      onSuccess(remote, _sent, _prepared, { client }) {
        client.setQueriesData({ queryKey: getGetRemoteQueryKey(id) }, remote);
        toast.done(t('changed.done'));
      },
      onError: toast.failed,
      // Also after a failure, where perhaps only the reply was lost.
      onSettled: () => void refreshLists('/remotes', '/alerts'),
    },
  });
  return (
    <Button
      label={t('changed.action')}
      icon={faCheck}
      busy={report.isPending}
      disabled={!online}
      onPress={() => report.mutate({ id, data: {} })}
    />
  );
}

export function RemoteActions({ remote, needsBattery }: { remote: Remote; needsBattery: boolean }) {
  const t = useStrings(strings);
  const { unit, condominium } = useResident();
  const { id, serial, label, retired } = remote;
  const reportLost = () =>
    router.navigate(
      links.filledOccurrence({
        type: 'request',
        subject: t('lost.subject'),
        body: t('lost.body', { remote: label ? `“${label}” (${serial})` : serial, unit: unit.label }),
      }),
    );
  return (
    <Column gap="gap">
      {needsBattery && <BatteryChangedButton id={id} />}
      <CallConcierge phone={condominium.concierge_phone} variant="secondary" />
      {!retired && <Button variant="plain" label={t('lost.action')} onPress={reportLost} />}
    </Column>
  );
}
