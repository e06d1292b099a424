import { cacheStore, randomId } from '@concierge/device';
import type { FieldValues } from 'react-hook-form';
import { create } from 'zustand';

export interface Draft {
  /** Sent with every try. The server makes one record at most for it, and can say whether it has. */
  id: string;
  /** The fields that the resident changed, as typed. */
  edits: FieldValues;
  /** The edits differ from those of a try that may have arrived. */
  adjusted?: boolean;
  /** The record that this form made before the edits were adjusted. */
  earlierRecordId?: string;
  /** What other screens say of this draft, until the resident closes it. */
  banner?: string;
}

const prefix = 'draft.';

/** Each resident record has one draft for each form's link. */
export const draftKey = (residentId: string, link: string) => `${prefix}${residentId}.${link}`;

export function placeOf(key: string) {
  const [residentId = '', ...link] = key.slice(prefix.length).split('.');
  return { residentId, link: link.join('.') };
}

/** By draft key. */
export const useBanners = create<Record<string, string | undefined>>(() => ({}));

export function showBanner(key: string, banner: string | undefined): void {
  if (useBanners.getState()[key] !== banner) useBanners.setState({ [key]: banner });
}

/** Drafts last until they are saved or discarded, or the resident signs out. A failing disk must not stop a save. */
export const drafts = {
  keys: () => cacheStore.keys(prefix).catch(() => []),
  read: (key: string) =>
    cacheStore
      .getItem(key)
      .then((text) => (text ? (JSON.parse(text) as Draft) : undefined))
      .catch(() => undefined),
  /** Without a draft, drops the stored one. */
  write: (key: string, draft?: Draft) =>
    (draft ? cacheStore.setItem(key, JSON.stringify(draft)) : cacheStore.removeItem(key)).catch(
      () => undefined,
    ),
};

/** Stores or drops a draft that no save is sending, with its banner. */
export function settleDraft(key: string, draft?: Draft): Promise<void> {
  showBanner(key, draft?.banner);
  return drafts.write(key, draft);
}

/** The open forms, which hear when a draft turns out to have made its record. */
export const recordListeners = new Set<(draft: Draft, recordId: string) => void>();

/** Ends a draft whose record exists. Edits that the record lacks go on as a new draft. */
export function endDraft(key: string, draft: Draft, recordId: string): void {
  const { adjusted, ...rest } = draft;
  void settleDraft(key, adjusted ? { ...rest, id: randomId(), earlierRecordId: recordId } : undefined);
  for (const listener of recordListeners) listener(draft, recordId);
}

export async function closeBanner(key: string): Promise<void> {
  showBanner(key, undefined);
  const draft = await drafts.read(key);
  if (draft) await drafts.write(key, { ...draft, banner: undefined });
}
