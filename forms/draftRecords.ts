import { findDraftRecord, isEnabled, useAccount, useFrames } from '@concierge/client';
import { useOnline } from '@concierge/device';
import { useEffect, useEffectEvent } from 'react';
import { drafts, endDraft, placeOf, showBanner } from './drafts';
import { sending, unfinishedSaves } from './saves';

/** Shorter than usual, since it often follows a save that has already timed out. */
const timeout = 8_000;

/** The id of the record that a draft made, or null. */
export const recordOf = async (draftId: string, residentId: string) =>
  (await findDraftRecord({ draft_id: draftId }, { residentId, timeout })).record_id;

/** Ends a stored draft if its record exists. Otherwise, or if the server cannot say, shows its banner. */
export async function checkDraft(key: string): Promise<void> {
  const asked = await drafts.read(key);
  if (!asked || sending.has(key)) return;
  const recordId = await recordOf(asked.id, placeOf(key).residentId).catch(() => null);
  const draft = await drafts.read(key);
  if (draft?.id !== asked.id || sending.has(key)) return;
  if (!recordId) return showBanner(key, draft.banner);
  unfinishedSaves.delete(key);
  endDraft(key, draft, recordId);
}

/** Checks the stored drafts at the start, when the connection returns, and whenever the server tells of a change. */
export function useDraftChecks(): void {
  const residentIds = useAccount()
    .residents.filter(isEnabled)
    .map(({ id }) => id);
  const checkAll = async () => {
    for (const key of await drafts.keys())
      if (residentIds.includes(placeOf(key).residentId)) void checkDraft(key);
  };
  const checkNow = useEffectEvent(checkAll);
  const online = useOnline();
  useEffect(() => void checkNow(), [online]);
  useFrames(({ type }) => {
    if (type === 'ready' || type === 'changed') void checkAll();
  });
}
