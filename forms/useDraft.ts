import { randomId } from '@concierge/device';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { dismissFailedSave, type Draft, draftKey, drafts, unfinishedSaves, useFailedSaves } from './drafts';
import { fieldsIn } from './edits';

interface DraftedForm {
  getValues: () => FieldValues;
  edits: () => FieldValues;
}

/** Connects a form to its stored draft. `onRestore` gets the edits that an earlier screen left, and its unfinished save. */
export function useDraft(
  key: string,
  form: DraftedForm,
  onRestore: (edits: FieldValues, save?: Promise<unknown>) => void,
) {
  const [earlierSave] = useState(() => unfinishedSaves.get(key));
  const [state, setState] = useState<'none' | 'stored' | 'restored'>('none');
  /** The server may already have these edits, so their fields are sent again even if the resident undoes them. */
  const sent = useRef<Draft>({ id: randomId(), edits: {} });

  const restore = useEffectEvent((draft: Draft) => {
    sent.current = draft;
    setState('restored');
    onRestore(draft.edits, earlierSave);
  });
  useEffect(() => void drafts.read(key).then((draft) => draft && restore(draft)), [key]);

  // A form that is in sight shows its own failure.
  const inSight = useIsFocused();
  const failed = useFailedSaves((failures) => failures.some((save) => draftKey(save) === key));
  useLayoutEffect(() => {
    if (inSight && failed) dismissFailedSave(key);
  }, [inSight, failed, key]);

  const current = (): Draft => ({
    id: sent.current.id,
    edits: fieldsIn(form.getValues(), { ...sent.current.edits, ...form.edits() }),
  });

  return {
    state,
    current,
    markStored: () => setState('stored'),
    markUnanswered: (draft: Draft) => void (sent.current = draft),
    markSaved() {
      sent.current = { id: sent.current.id, edits: {} };
      setState('none');
    },
    /** From here on the form makes another record. */
    renewId: () => void (sent.current = { ...sent.current, id: randomId() }),
    async store() {
      if (Object.keys(current().edits).length === 0) return;
      setState('stored');
      await drafts.write(key, current());
    },
    discard() {
      sent.current = { id: randomId(), edits: {} };
      setState('none');
      void drafts.drop(key);
    },
  };
}
