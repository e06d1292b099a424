import { secureStore } from '@concierge/device';
import { create } from 'zustand';

const storageKey = 'concierge.session';

interface SignIn {
  token: string | null;
  /** The resident record in use, which is how a unit is chosen. */
  residentId: string | null;
}

export interface Session extends SignIn {
  /** False until the saved sign-in has been read. */
  ready: boolean;
  /** Null goes back to the unit picker. */
  chooseResident(id: string | null): void;
}

export const useSession = create<Session>((_set, get) => ({
  ready: false,
  token: null,
  residentId: null,
  chooseResident: (residentId) => void saveSignIn({ token: get().token, residentId }),
}));

/** Takes effect at once. If the store then refuses it, it lasts until the app closes. */
export async function saveSignIn(signIn: SignIn): Promise<void> {
  useSession.setState({ ...signIn, ready: true });
  const saving = signIn.token
    ? secureStore.setItem(storageKey, JSON.stringify(signIn))
    : secureStore.removeItem(storageKey);
  await saving.catch(() => undefined);
}

/** Reads the saved sign-in, once. One that cannot be read leaves the app signed out. */
export async function restoreSignIn(): Promise<void> {
  if (useSession.getState().ready) return;
  const saved = await secureStore
    .getItem(storageKey)
    .then((text) => JSON.parse(text ?? '{}') as Partial<SignIn>)
    .catch(() => ({}));
  if (!useSession.getState().ready) useSession.setState({ ...saved, ready: true });
}
