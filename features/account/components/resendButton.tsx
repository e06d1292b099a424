import { useRequestCode } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { Button, toast } from '@concierge/ui';
import { useEffect, useState } from 'react';
import { strings } from '../strings';

/** Long enough for most codes to arrive. */
const pauseSeconds = 30;

export function ResendButton({ identifier }: { identifier: string }) {
  const t = useStrings(strings);
  const [seconds, setSeconds] = useState(pauseSeconds);
  useEffect(() => {
    if (seconds === 0) return;
    const timer = setTimeout(() => setSeconds(seconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [seconds]);

  const resend = useRequestCode({
    mutation: {
      onError: toast.failed,
      onSuccess: () => {
        setSeconds(pauseSeconds);
        toast.done(t('code.resent'));
      },
    },
  });
  return (
    <Button
      variant="plain"
      label={seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend')}
      disabled={seconds > 0}
      busy={resend.isPending}
      onPress={() => resend.mutate({ data: { identifier } })}
    />
  );
}
