import { cacheStore } from '@concierge/device';
import { createContext } from 'react';
import type { FieldValues } from 'react-hook-form';
import { create } from 'zustand';

/** The chosen resident record, whose drafts the forms keep. */
export const ResidentIdContext = createContext('');

/** Which form, of which resident. */
export interface FormPlace {
  residentId: string;
  link: string;
}

export interface Draft {
  /** Sent with every try, so that the server makes one record at most. */
  id: string;
  /** The fields that the resident changed, as typed. */
  edits: FieldValues;
}

export const draftKey = ({ residentId, link }: FormPlace) => `draft.${residentId}.${link}`;

/** Drafts last until they are saved or discarded, or the resident signs out. A full disk must not stop a save. */
export const drafts = {
  read: (key: string) =>
    cacheStore.getItem(key).then((text) => (text ? (JSON.parse(text) as Draft) : undefined)),
  write: (key: string, draft: Draft) => cacheStore.setItem(key, JSON.stringify(draft)).catch(() => undefined),
  drop: (key: string) => cacheStore.removeItem(key).catch(() => undefined),
};

export interface FailedSave extends FormPlace {
  title: string;
  error: unknown;
}

/** Failed saves that the resident has not yet seen in their form or dismissed. */
export const useFailedSaves = create<FailedSave[]>(() => []);

/** By draft key: the saves under way, and those failures. A form that is opened again shows how its save ends. */
export const unfinishedSaves = new Map<string, Promise<unknown>>();

export function dismissFailedSave(key: string): void {
  unfinishedSaves.delete(key);
  useFailedSaves.setState((failures) => failures.filter((failed) => draftKey(failed) !== key), true);
}

let signOuts = 0;

/** Called at sign-out, so that saves still under way show no message when they end. */
export function forgetSaves(): void {
  signOuts++;
  unfinishedSaves.clear();
  useFailedSaves.setState([], true);
}

interface Save<Result> extends FormPlace {
  title: string;
  /** Ends when all that is to be sent is ready. */
  prepare: () => Promise<unknown>;
  draft: () => Draft;
  send: () => Promise<Result>;
  onSaved: () => void;
}

/** Runs a save apart from its screen. The draft is stored first, and dropped only once the server has it. */
export function startSave<Result>(save: Save<Result>): Promise<Result> {
  const { residentId, link, title } = save;
  const key = draftKey(save);
  const signOutsBefore = signOuts;
  const signedIn = () => signOuts === signOutsBefore;

  async function run() {
    try {
      await drafts.write(key, save.draft());
      await save.prepare().finally(() => signedIn() && drafts.write(key, save.draft()));
      if (!signedIn()) throw new Error('Signed out before the save was sent.');
      const result = await save.send();
      await drafts.drop(key);
      unfinishedSaves.delete(key);
      if (signedIn()) save.onSaved();
      return result;
    } catch (error) {
      const failed = { residentId, link, title, error };
      if (signedIn()) useFailedSaves.setState((failures) => [...failures, failed], true);
      throw error;
    }
  }

  const running = run();
  unfinishedSaves.set(key, running);
  return running;
}
