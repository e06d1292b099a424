import { useOnline } from '@concierge/device';
import { common, useStrings } from '@concierge/i18n';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { Banner } from '../banner';
import { Button } from '../button';
import { Column } from '../layout';

interface SubmitButtonProps {
  form: { submit: () => void; busy: boolean; failure?: string };
  /** "Save" by default. */
  label?: string;
  disabled?: boolean;
}

/** A form's main button, under the reason that the last save failed. Offline it is disabled, and says why. */
export function SubmitButton({ form, label, disabled }: SubmitButtonProps) {
  const t = useStrings(common);
  const online = useOnline();
  return (
    <Column gap="gap">
      {!online && <Banner tone="muted" icon={faWifi} message={t('offline.action')} />}
      {online && !!form.failure && <Banner tone="danger" message={form.failure} />}
      <Button
        label={label ?? t('save')}
        onPress={form.submit}
        busy={form.busy}
        disabled={disabled || !online}
      />
    </Column>
  );
}
