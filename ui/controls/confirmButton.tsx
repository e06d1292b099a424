import { useOnline } from '@concierge/device';
import { useState } from 'react';
import { Button } from './button';
import { confirm } from '../dialogs/confirm';
import type { Question } from '../dialogs/question';
import { toast } from '../feedback/toast';

interface ConfirmButtonProps {
  label: string;
  question: Question;
  /** Whatever it throws is shown as a toast. */
  onConfirm: () => Promise<unknown>;
  /** The toast once it is done. */
  done: string;
}

/** A destructive action on the server, which asks first and is disabled offline. */
export function ConfirmButton({ label, question, onConfirm, done }: ConfirmButtonProps) {
  const online = useOnline();
  const [busy, setBusy] = useState(false);
  const act = async () => {
    if (!(await confirm({ destructive: true, ...question }))) return;
    setBusy(true);
    await onConfirm().then(() => toast.done(done), toast.failed);
    setBusy(false);
  };
  return <Button variant="destructive" label={label} onPress={act} busy={busy} disabled={!online} />;
}
