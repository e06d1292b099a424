import { common, currentLanguage } from '@concierge/i18n';
import { formatPhone } from '@concierge/rules';
import { callConcierge, confirm } from '@concierge/ui';
import { strings } from './strings';

/** Says that an alarm was refused. It is a dialog, since a suspension or a sign-out takes the Panic screen away. */
export async function offerToCall(phone: string): Promise<void> {
  const [t, shared] = [strings[currentLanguage()], common[currentLanguage()]];
  const calls = await confirm({
    title: t('failed.title'),
    body: t('refused', { phone: formatPhone(phone) }),
    action: shared('callConcierge'),
    dismiss: shared('close'),
  });
  if (calls) await callConcierge(phone);
}
