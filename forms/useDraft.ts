import { randomId } from '@concierge/device';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { checkDraft, recordListeners } from './draftRecords';
import { type Draft, drafts, remainsOf, settleDraft } from './drafts';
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

  function current(): Draft {
    const tried = unanswered.current;
    const edits = fieldsIn(form.getValues(), { ...tried?.edits, ...form.edits() });
    const adjusted = tried && (tried.adjusted || differs(edits, tried.edits));
    return { id: id.current, edits, adjusted, earlierRecordId };
  }

  function begin(newId: string = randomId(), recordId?: string) {
    id.current = newId;
    unanswered.current = undefined;
    setRestored(undefined);
    setEarlierRecordId(recordId);
    form.setFailure(undefined);
  }

  /** From here on the form makes another record. It keeps only what was typed after the try that made this one. */
  function end(recordId: string) {
    const remains = remainsOf(current(), recordId);
    begin(remains?.id, recordId);
    if (!remains) form.reset();
    return remains;
  }

  const restore = useEffectEvent((draft: Draft) => {
    begin(draft.id, draft.earlierRecordId);
    unanswered.current = draft;
    setRestored(draft.edits);
    onRestore(draft.edits, earlierSave);
    void checkDraft(key);
  });
  useEffect(() => void drafts.read(key).then((draft) => draft && restore(draft)), [key]);

  const onRecord = useEffectEvent((draftId: string, recordId: string) => {
    if (draftId === id.current) void settleDraft(key, end(recordId));
  });
  useEffect(() => {
    const listener = (draftId: string, recordId: string) => onRecord(draftId, recordId);
    recordListeners.add(listener);
    return () => void recordListeners.delete(listener);
  }, []);

  return {
    /** The edits that the form opened with. */
    restored,
    earlierRecordId,
    current,
    end,
    mayHaveArrived: () => !!unanswered.current,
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
