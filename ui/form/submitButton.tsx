import { useOnline } from '@concierge/device';
import { common, useStrings } from '@concierge/i18n';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { Banner } from '../feedback/banner';
import { Button } from '../controls/button';
import { Column } from '../base/layout';

export interface FormNotice {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface SubmitButtonProps {
  form: { submit: () => void; busy: boolean; failure?: string; notice?: FormNotice };
  /** "Save" by default. */
  label?: string;
  disabled?: boolean;
}

/** A form's main button, under its notice and the reason that the last save failed. Offline it is disabled, and says why. */
export function SubmitButton({ form, label, disabled }: SubmitButtonProps) {
  const t = useStrings(common);
  const online = useOnline();
  const { submit, busy, failure, notice } = form;
  return (
    <Column gap="gap">
      {notice && <Banner {...notice} />}
      {!online && <Banner tone="muted" icon={faWifi} message={t('offline.action')} />}
      {online && !!failure && <Banner tone="danger" message={failure} />}
      <Button label={label ?? t('save')} onPress={submit} busy={busy} disabled={!online || disabled} />
    </Column>
  );
}
