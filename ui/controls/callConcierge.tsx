import { dial } from '@concierge/device';
import { common, currentLanguage, useStrings } from '@concierge/i18n';
import { formatPhone, numberToDial } from '@concierge/rules';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { Button, type ButtonProps } from './button';
import { toast } from '../feedback/toast';

/** On a device that cannot call, shows the number instead. */
export async function callConcierge(phone: string): Promise<void> {
  if (await dial(numberToDial(phone))) return;
  toast.notice(common[currentLanguage()]('conciergePhone', { phone: formatPhone(phone) }));
}

export function CallConcierge({ phone, variant }: { phone: string } & Pick<ButtonProps, 'variant'>) {
  const t = useStrings(common);
  return (
    <Button
      label={t('callConcierge')}
      icon={faPhone}
      variant={variant}
      onPress={() => callConcierge(phone)}
    />
  );
}
