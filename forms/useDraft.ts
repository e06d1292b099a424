import { randomId } from '@concierge/device';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { checkDraft, recordOf } from './draftRecords';
import { type Draft, drafts, recordListeners, settleDraft } from './drafts';
import { differs, fieldsIn } from './edits';
import { unfinishedSaves } from './saves';

interface DraftedForm {
  getValues: () => FieldValues;
  edits: () => FieldValues;
  reset: () => void;
  setFailure: (message: undefined) => void;
}

/** Connects a form to its stored draft. `onRestore` gets the edits that an earlier screen left, and its unfinished save. */
export function useDraft(
  key: string,
  form: DraftedForm,
  onRestore: (edits: FieldValues, save?: Promise<unknown>) => void,
) {
  const [earlierSave] = useState(() => unfinishedSaves.get(key));
  const [restored, setRestored] = useState<FieldValues>();
  const [earlierRecordId, setEarlierRecordId] = useState<string>();
  const id = useRef(randomId());
  /** The latest try that may have arrived. Its fields are sent again even if the resident undoes them. */
  const unanswered = useRef<Draft>(undefined);
  const corrected = useRef(false);

  function current(): Draft {
    const tried = unanswered.current;
    const edits = fieldsIn(form.getValues(), { ...tried?.edits, ...form.edits() });
    const adjusted = tried && (tried.adjusted || differs(edits, tried.edits));
    return { id: id.current, edits, adjusted, earlierRecordId };
  }

  function begin(newId: string = randomId(), recordId?: string) {
    id.current = newId;
    corrected.current = false;
    unanswered.current = undefined;
    setRestored(undefined);
    setEarlierRecordId(recordId);
    form.setFailure(undefined);
  }

  const restore = useEffectEvent((draft: Draft) => {
    begin(draft.id, draft.earlierRecordId);
    unanswered.current = draft;
    setRestored(draft.edits);
    onRestore(draft.edits, earlierSave);
    void checkDraft(key);
  });
  useEffect(() => void drafts.read(key).then((draft) => draft && restore(draft)), [key]);

  useEffect(() => {
    // From here on the form makes another record. It keeps only what was typed after the try that made this one.
    function onRecord(ended: Draft, recordId: string) {
      if (ended.id !== id.current) return;
      unanswered.current = ended;
      if (!current().adjusted) form.reset();
      begin(randomId(), recordId);
    }
    recordListeners.add(onRecord);
    return () => void recordListeners.delete(onRecord);
  });

  return {
    /** The edits that the form opened with. */
    restored,
    earlierRecordId,
    current,
    /** Fails, like the server's `already_saved`, if a try that got no answer made a record. Otherwise forgets that try. */
    async ruleOutEarlierTry(residentId: string) {
      const recordId = unanswered.current && (await recordOf(id.current, residentId));
      if (recordId) throw Object.assign(new Error('An earlier try was saved.'), { recordId });
      if (current().adjusted) corrected.current = true;
      unanswered.current = undefined;
    },
    /** A try with other content went before this one, and may yet arrive. */
    wasCorrected: () => corrected.current,
    markUnanswered: (draft: Draft) => void (unanswered.current = draft),
    markSaved: () => begin(),
    async store() {
      if (differs(current().edits)) await drafts.write(key, current());
    },
    discard() {
      begin();
      unfinishedSaves.delete(key);
      void settleDraft(key);
    },
  };
}
