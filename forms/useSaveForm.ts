import { common, useStrings } from '@concierge/i18n';
import { goBack } from '@concierge/navigation';
import { asFailure, type FormNotice, isRefusal, toast } from '@concierge/ui';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { type FieldValues, type Path, useWatch } from 'react-hook-form';
import { recordOf } from './draftRecords';
import { closeBanner, draftKey } from './drafts';
import { differs, fieldsIn } from './edits';
import { startSave, unfinishedSaves } from './saves';
import { useDraft } from './useDraft';
import { type FormOptions, useForm } from './useForm';
import { useLeaveGuard } from './useLeaveGuard';
import { useResidentId } from './useResidentId';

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
  leave?: (result: Saved<NoInfer<Result>>) => void;
  /** For a form that creates a record: the link to it. The form then asks whether a save whose reply was lost made one. */
  createdLink?: (id: string) => string;
}

/** After a lost reply, only the new record's id is known. */
type Saved<Result> = Result | { id: string };

/** The server or the form itself said no, so nothing was saved. */
const wasRefused = (error: unknown) => isRefusal(error) || differs(asFailure(error).fields ?? {});

/** `useForm` with a save that outlives the screen: the draft is kept until the server has it, and the outcome is told. */
export function useSaveForm<Input extends FieldValues, Output extends object, Result>(
  options: SaveFormOptions<Input, Output, Result>,
) {
  const {
    schema,
    defaultValues,
    link,
    title,
    save,
    done,
    leave = goBack,
    createdLink,
    guard = true,
  } = options;
  const t = useStrings(common);
  const residentId = useResidentId();
  const key = draftKey(residentId, link);
  const form = useForm({ schema, defaultValues, guard: false, onSubmit: () => attempt() });
  const preparations = useRef(new Set<Promise<unknown>>());
  /** What to do about the last save, once the resident has the form in sight. */
  const whenSeen = useRef<() => unknown>(undefined);

  const draft = useDraft(key, form, (edits, earlierSave) => {
    for (const [name, value] of Object.entries(edits))
      form.setValue(name as Path<Input>, value, { shouldDirty: true });
    if (earlierSave) void form.run(() => showOutcome(earlierSave as Promise<Result>));
  });
  const typed = differs(useWatch({ control: form.control }), { ...defaultValues, ...draft.restored });
  useLeaveGuard(guard && !form.busy && form.isDirty && typed, draft.discard);

  const inSight = useIsFocused();
  useEffect(() => {
    if (!inSight || form.busy) return;
    const act = whenSeen.current;
    whenSeen.current = undefined;
    act?.();
  });

  async function showOutcome(saving: Promise<Saved<Result>>): Promise<void> {
    try {
      const result = await saving;
      form.resetDefaultValues({ ...form.getValues() });
      draft.markSaved();
      whenSeen.current = () => leave(result);
    } catch (error) {
      if (asFailure(error).recordId) return;
      whenSeen.current = () => {
        unfinishedSaves.delete(key);
        // The resident has read why it cannot be saved, and needs no reminder.
        if (wasRefused(error)) void closeBanner(key);
      };
      throw error;
    }
  }

  async function prepare() {
    await Promise.all(preparations.current);
    // A repeat would be answered as a success, even if its record has since been cancelled.
    if (createdLink) await draft.ruleOutEarlierTry(residentId);
  }

  function send(isRepeat = false): Promise<Saved<Result>> {
    // Parsed again, since photos may have come while the save waited.
    const values = schema.parse(form.getValues());
    const sent = draft.current();
    const request = { residentId, draftId: sent.id };
    return save(values, { changes: fieldsIn(values, sent.edits), request }).catch(async (error: unknown) => {
      // A slow earlier try, with other content, got in first.
      if (asFailure(error).recordId) draft.markUnanswered({ ...sent, adjusted: true });
      if (wasRefused(error)) throw error;
      draft.markUnanswered(sent);
      const id = createdLink && (await recordOf(sent.id, residentId).catch(() => null));
      if (!id) throw error;
      // Only the server's reply to a repeat tells which of two different tries made the record.
      if (!draft.wasCorrected()) return { id };
      if (isRepeat) throw error;
      return send(true);
    });
  }

  function attempt(): Promise<void> {
    // Nothing tells whether an edit that got no answer was made.
    const banner = (error: unknown) =>
      t(createdLink || wasRefused(error) ? 'draft.failed' : 'draft.unsure', { title });
    return showOutcome(
      startSave(key, {
        prepare,
        draft: (error) => ({ ...draft.current(), banner: banner(error) }),
        send,
        onSaved: () => toast.done(done),
      }),
    );
  }

  const discard = {
    label: t('discard.action'),
    onPress() {
      draft.discard();
      form.reset();
    },
  };

  function notice(): FormNotice | undefined {
    const { earlierRecordId, restored } = draft;
    if (earlierRecordId && createdLink) {
      const open = () => router.navigate(createdLink(earlierRecordId));
      return { message: t('draft.savedEarlier'), action: { label: t('draft.open'), onPress: open } };
    }
    return restored && { message: t('draft.restored'), action: discard };
  }

  return {
    ...form,
    link,
    submit: () => form.run(attempt),
    notice: form.busy ? undefined : notice(),
    /** The action that drops the draft and empties the form. */
    discard,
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
