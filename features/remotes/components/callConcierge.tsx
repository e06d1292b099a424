import { useResident } from '@concierge/client';
import { dial } from '@concierge/device';
import { common, useStrings } from '@concierge/i18n';
import { Button, toast } from '@concierge/ui';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { strings } from '../strings';

/** On a device that cannot call, shows the number instead. */
export function CallConcierge({ urgent }: { urgent: boolean }) {
  const t = useStrings(strings);
  const label = useStrings(common)('callConcierge');
  const phone = useResident().condominium.concierge_phone;
  const call = async () => {
    if (!(await dial(phone))) toast.notice(t('phone', { phone }));
  };
  return <Button label={label} icon={faPhone} variant={urgent ? 'primary' : 'secondary'} onPress={call} />;
}
