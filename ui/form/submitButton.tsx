import { useOnline } from '@concierge/device';
import { common, useStrings } from '@concierge/i18n';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { Banner } from '../feedback/banner';
import { Button } from '../controls/button';
import { Column } from '../base/layout';

interface Action {
  label: string;
  onPress: () => void;
}

export interface FormNotice {
  message: string;
  action?: Action;
  /** Buttons shown in place of the form's own. The main one takes its position, so a repeated tap is harmless. */
  choice?: { main: Action; other: Action };
}

interface SubmitButtonProps {
  form: { submit: () => void; busy: boolean; failure?: string; notice?: FormNotice };
  /** "Save" by default. */
  label?: string;
  disabled?: boolean;
}

/** A form's main button, under its notice or the reason that the last save failed. Offline it is disabled, and says why. */
export function SubmitButton({ form, label, disabled }: SubmitButtonProps) {
  const t = useStrings(common);
  const online = useOnline();
  const { submit, busy, failure, notice } = form;
  const main = notice?.choice?.main ?? { label: label ?? t('save'), onPress: submit };
  return (
    <Column gap="gap">
      {!online && <Banner tone="muted" icon={faWifi} message={t('offline.action')} />}
      {online && !!failure && <Banner tone="danger" message={failure} />}
      {online && !failure && notice && <Banner message={notice.message} action={notice.action} />}
      {notice?.choice && (
        <Button {...notice.choice.other} variant="secondary" disabled={disabled || !online || busy} />
      )}
      <Button {...main} busy={busy} disabled={!online || (disabled && !notice?.choice)} />
    </Column>
  );
}
