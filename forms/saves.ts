import { asFailure } from '@concierge/ui';
import { type Draft, drafts, endDraft, settleDraft, showBanner, useBanners } from './drafts';

/** The keys of the drafts that are being sent. */
export const sending = new Set<string>();

/** By draft key, the saves under way and the failures not yet seen. A form that is opened again shows how they end. */
export const unfinishedSaves = new Map<string, Promise<unknown>>();

let signOuts = 0;

/** Called at sign-out, so that saves still under way store nothing and show no message when they end. */
export function forgetSaves(): void {
  signOuts++;
  sending.clear();
  unfinishedSaves.clear();
  useBanners.setState({}, true);
}

interface Save<Result> {
  /** Ends when all that is to be sent is ready. */
  prepare: () => Promise<unknown>;
  /** The draft as it stands, given the failure if there was one. */
  draft: (error?: unknown) => Draft;
  send: () => Promise<Result>;
  onSaved: () => void;
}

/** Runs a save apart from its screen. The draft is stored first, in case the app ends before the answer comes. */
export function startSave<Result>(key: string, save: Save<Result>): Promise<Result> {
  const signOutsBefore = signOuts;
  const signedIn = () => signOuts === signOutsBefore;

  async function run() {
    try {
      await drafts.write(key, save.draft());
      await save.prepare();
      if (!signedIn()) throw new Error('Signed out before the save was sent.');
      await drafts.write(key, save.draft());
      const result = await save.send();
      await settleDraft(key);
      unfinishedSaves.delete(key);
      if (signedIn()) save.onSaved();
      return result;
    } catch (error) {
      if (!signedIn()) throw error;
      const { recordId } = asFailure(error);
      if (recordId) {
        unfinishedSaves.delete(key);
        endDraft(key, save.draft(error), recordId);
      } else await settleDraft(key, save.draft(error));
      throw error;
    } finally {
      sending.delete(key);
    }
  }

  sending.add(key);
  showBanner(key, undefined);
  const running = run();
  unfinishedSaves.set(key, running);
  return running;
}
