import { dial } from '@concierge/device';
import { common, useStrings } from '@concierge/i18n';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { Button, type ButtonProps } from './button';
import { toast } from '../feedback/toast';

/** On a device that cannot call, shows the number instead. */
export function CallConcierge({ phone, variant }: { phone: string } & Pick<ButtonProps, 'variant'>) {
  const t = useStrings(common);
  const call = async () => {
    if (!(await dial(phone))) toast.notice(t('conciergePhone', { phone }));
  };
  return <Button label={t('callConcierge')} icon={faPhone} variant={variant} onPress={call} />;
}
