import { useStrings } from '@concierge/i18n';
import { useEffect, useState } from 'react';
import { strings } from '../strings';

/** The words for how long until another alarm may be sent, counting down. */
export function Wait({ until }: { until: number }) {
  const t = useStrings(strings);
  const [now, setNow] = useState(Date.now);
  const seconds = Math.ceil((until - now) / 1000);
  useEffect(() => {
    if (seconds <= 0) return;
    const timer = setTimeout(() => setNow(Date.now()), 1000);
    return () => clearTimeout(timer);
  }, [now, seconds]);
  return seconds > 0 ? t('limited.wait', { seconds }) : t('limited.over');
}
