import { useOnline } from '@concierge/device';
import { useState } from 'react';
import { Button } from './button';
import { confirm } from '../dialogs/confirm';
import type { Question } from '../dialogs/question';
import { toast } from '../feedback/toast';

interface ConfirmButtonProps {
  label: string;
  /** A function, when the wording depends on what the server says at that moment. */
  question: Question | (() => Promise<Question>);
  /** Whatever it throws is shown as a toast. */
  onConfirm: () => Promise<unknown>;
  /** The toast once it is done. */
  done: string;
}

/** A destructive action on the server, which asks first and is disabled offline. */
export function ConfirmButton({ label, question, onConfirm, done }: ConfirmButtonProps) {
  const online = useOnline();
  const [busy, setBusy] = useState(false);
  const whileBusy = <Result,>(work: Promise<Result>) => {
    setBusy(true);
    return work.catch(toast.failed).finally(() => setBusy(false));
  };
  const act = async () => {
    const asked = typeof question === 'function' ? await whileBusy(question()) : question;
    if (asked && (await confirm({ destructive: true, ...asked })))
      await whileBusy(onConfirm().then(() => toast.done(done)));
  };
  return <Button variant="destructive" label={label} onPress={act} busy={busy} disabled={!online} />;
}
