import type { Package } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { AgendaCard, IconBadge } from '@concierge/ui';
import { faBox } from '@fortawesome/free-solid-svg-icons/faBox';
import { strings } from '../strings';

interface PackageCardProps {
  parcel: Package;
  time?: string;
  onPress?: () => void;
}

export function PackageCard({ parcel: { carrier, picked_up_at }, ...card }: PackageCardProps) {
  const t = useStrings(strings);
  return (
    <AgendaCard
      {...card}
      title={carrier ?? t('one')}
      status={
        picked_up_at ? { label: t('collected'), tone: 'good' } : { label: t('waiting'), tone: 'warning' }
      }
      leading={<IconBadge icon={faBox} />}
    />
  );
}
