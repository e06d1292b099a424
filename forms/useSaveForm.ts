import { common, useStrings } from '@concierge/i18n';
import { goBack } from '@concierge/navigation';
import { asFailure, type FormNotice, isRefusal, toast } from '@concierge/ui';
import { router, useIsFocused } from 'expo-router';
import { use, useEffect, useRef, useState } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { draftKey, ResidentIdContext, startSave } from './drafts';
import { fieldsIn } from './edits';
import { useDraft } from './useDraft';
import { type FormOptions, messagesByField, useForm } from './useForm';
import { useLeaveGuard } from './useLeaveGuard';

/** The options to give a generated call. */
interface SaveRequest {
  residentId: string;
  draftId: string;
}

export interface SaveFormOptions<Input extends FieldValues, Output, Result> extends Omit<
  FormOptions<Input, Output>,
  'onSubmit'
> {
  /** The form's own link. Its draft is kept under it, and the message about a failed save leads back to it. */
  link: string;
  /** Names the form in that message. */
  title: string;
  /** Calls the server, and nothing else: the screen may be gone by the time that it ends. */
  save: (
    values: NoInfer<Output>,
    details: { changes: Partial<NoInfer<Output>>; request: SaveRequest },
  ) => Promise<Result>;
  /** The toast once it is saved. */
  done: string;
  /** Runs after a save, once the form is in sight; never when it has been closed. Goes back by default. */
  leave?: (result: NoInfer<Result>) => void;
  /** For a form that creates a record: how to open or edit that record when a save worked but its reply was lost. */
  created?: {
    link: (id: string) => string;
    /** Makes that record match the form, if it can be edited. */
    update?: (id: string, values: NoInfer<Output>, request: SaveRequest) => Promise<NoInfer<Result>>;
  };
}

/** `useForm` with a save that outlives the screen: the draft is kept until the server has it, and the outcome is told. */
export function useSaveForm<Input extends FieldValues, Output extends object, Result>(
  options: SaveFormOptions<Input, Output, Result>,
) {
  const { schema, defaultValues, link, title, save, done, leave = goBack, created, guard = true } = options;
  const t = useStrings(common);
  const residentId = use(ResidentIdContext);
  const key = draftKey({ residentId, link });
  const form = useForm({ schema, defaultValues, guard: false, onSubmit: () => attempt(save) });
  const preparations = useRef(new Set<Promise<unknown>>());
  const saved = useRef<{ result: Result }>(undefined);
  const [firstRecordId, setFirstRecordId] = useState<string>();

  const draft = useDraft(key, form, (edits, earlierSave) => {
    for (const [name, value] of Object.entries(edits))
      form.setValue(name as Path<Input>, value, { shouldDirty: true });
    if (earlierSave) void form.run(() => showOutcome(earlierSave as Promise<Result>, form.getValues));
  });
  useLeaveGuard(guard && !form.busy && (form.isDirty || draft.state !== 'none'), draft.discard);

  const inSight = useIsFocused();
  useEffect(() => {
    if (!saved.current || !inSight || form.busy) return;
    const { result } = saved.current;
    saved.current = undefined;
    leave(result);
  });

  async function showOutcome(saving: Promise<Result>, sent: () => Input): Promise<void> {
    try {
      const result = await saving;
      form.resetDefaultValues(sent());
      draft.markSaved();
      setFirstRecordId(undefined);
      saved.current = { result };
    } catch (error) {
      const { recordId } = asFailure(error);
      if (!recordId || !created) throw error;
      setFirstRecordId(recordId);
    }
  }

  function attempt(call: typeof save): Promise<void> {
    let typed = form.getValues();
    const send = async () => {
      typed = { ...form.getValues() };
      const { data: values, error: invalid } = schema.safeParse(typed, { reportInput: true });
      if (invalid) throw Object.assign(invalid, { fields: messagesByField(invalid) });
      const sent = draft.current();
      const request = { residentId, draftId: sent.id };
      return call(values, { changes: fieldsIn(values, sent.edits), request }).catch((error: unknown) => {
        if (!isRefusal(error)) draft.markUnanswered(sent);
        throw error;
      });
    };
    draft.markStored();
    const saving = startSave({
      residentId,
      link,
      title,
      prepare: () => Promise.all(preparations.current),
      draft: draft.current,
      send,
      onSaved: () => toast.done(done),
    });
    return showOutcome(saving, () => typed);
  }

  const submit = () => form.run(() => attempt(save));

  function noticeOfFirstRecord(id: string): FormNotice {
    const { link: linkTo, update } = created!;
    const message = t('draft.alreadySaved');
    const open = { label: t('draft.open'), onPress: () => router.navigate(linkTo(id)) };
    const saveAnother = {
      label: t('draft.saveAnother'),
      onPress() {
        draft.renewId();
        setFirstRecordId(undefined);
        return submit();
      },
    };
    if (!update) return { message, choice: { main: open, other: saveAnother } };
    const applyChanges = {
      label: t('draft.applyChanges'),
      onPress: () => form.run(() => attempt((values, { request }) => update(id, values, request))),
    };
    return { message, action: open, choice: { main: applyChanges, other: saveAnother } };
  }

  const startOver = () => {
    draft.discard();
    form.reset();
  };
  const restoredNotice = {
    message: t('draft.restored'),
    action: { label: t('discard.action'), onPress: startOver },
  };
  const showsRestored = draft.state === 'restored' && !form.busy;

  return {
    ...form,
    link,
    submit,
    notice: firstRecordId ? noticeOfFirstRecord(firstRecordId) : showsRestored ? restoredNotice : undefined,
    /** Stores what is typed, in case the system ends the app. */
    storeDraft: draft.store,
    /** Makes a save wait for this work, and fail with it. */
    waitFor(work: Promise<unknown>) {
      const forget = () => preparations.current.delete(work);
      preparations.current.add(work);
      work.then(forget, forget);
    },
  };
}
