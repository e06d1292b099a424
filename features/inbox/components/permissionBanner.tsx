import { notifications, useNotificationPermission } from '@concierge/device';
import { useStrings } from '@concierge/i18n';
import { Banner } from '@concierge/ui';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { strings } from '../strings';

export function PermissionBanner() {
  const t = useStrings(strings);
  if (useNotificationPermission() !== 'denied') return null;
  return (
    <Banner
      icon={faBellSlash}
      message={t('permission.message')}
      action={{ label: t('permission.action'), onPress: notifications.openSettings }}
    />
  );
}
