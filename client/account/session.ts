import { saveSignIn } from '@concierge/state';
import { signOut } from '../generated';
import { forgetSignIn } from './forgetSignIn';

/** Signs in with a verified token, on a device cleared of any earlier account. */
export async function startSession(token: string): Promise<void> {
  await forgetSignIn();
  await saveSignIn({ token, residentId: null });
}

/** Signs out here at once, online or not, and asks the server to revoke the token. */
export async function endSession(): Promise<void> {
  signOut().catch(() => undefined);
  await forgetSignIn();
}
