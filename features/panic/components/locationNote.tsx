import { askForLocation, type LocationPermission, locationPermission } from '@concierge/device';
import { useStrings } from '@concierge/i18n';
import { Banner } from '@concierge/ui';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useEffect, useState } from 'react';
import { strings } from '../strings';

/** The system's question comes only when asked for, so that it never covers the button in an emergency. */
export function LocationNote() {
  const t = useStrings(strings);
  const [permission, setPermission] = useState<LocationPermission>();
  useEffect(() => void locationPermission().then(setPermission), []);
  if (!permission || permission === 'granted') return null;
  const allow = { label: t('location.allow'), onPress: () => askForLocation().then(setPermission) };
  return (
    <Banner
      tone="muted"
      icon={faLocationDot}
      message={t(`location.${permission}`)}
      action={permission === 'unasked' ? allow : undefined}
    />
  );
}
