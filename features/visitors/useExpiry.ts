import { refreshLists, type Visitor } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { useLanguage } from '@concierge/i18n';
import { visitorStatusNames } from '@concierge/rules';
import { type Status, useNow, useWhenPast } from '@concierge/ui';

const tones = { active: 'good', expired: 'muted', cancelled: 'danger' } as const;

/** The server's word on a pass. Offline, the phone's clock tells when it has ended. */
export function usePassStatus(visitor: Visitor): Status {
  const hasEnded = Date.parse(visitor.valid_until) <= useNow();
  const status = !useOnline() && hasEnded && visitor.status === 'active' ? 'expired' : visitor.status;
  return { label: visitorStatusNames[status][useLanguage()], tone: tones[status] };
}

/** Fetches the visitors again when one of these passes ends. */
export function useExpiry(visitors: Visitor[]): void {
  const active = visitors.filter(({ status }) => status === 'active');
  useWhenPast(
    active.map(({ valid_until }) => Date.parse(valid_until)),
    () => refreshLists('/visitors'),
  );
}
