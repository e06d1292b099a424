import { saveSignIn, useSession } from '@concierge/state';
import { forgetSignIn } from './forgetSignIn';
import { revoke } from './revocations';

/** Signs in with a verified token, on a device cleared of any earlier account. */
export async function startSession(token: string): Promise<void> {
  await forgetSignIn();
  await saveSignIn({ token, residentId: null });
}

/** Signs out here at once, online or not, and has the token revoked as soon as the server can be reached. */
export async function endSession(): Promise<void> {
  const { token } = useSession.getState();
  if (token) void revoke(token);
  await forgetSignIn();
}
