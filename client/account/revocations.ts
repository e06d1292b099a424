import { secureStore } from '@concierge/device';
import pLimit from 'p-limit';
import { signOut } from '../generated';
import type { ApiError } from '../http/apiError';

const storageKey = 'concierge.to-revoke';

const oneAtATime = pLimit(1);

/** Changes take turns, so that a token added while another is being revoked is not lost. */
function changeTokens(change: (tokens: string[]) => string[]): Promise<string[]> {
  return oneAtATime(async () => {
    const before: string[] = JSON.parse((await secureStore.getItem(storageKey)) ?? '[]');
    const tokens = change(before);
    if (tokens.length === before.length) return tokens;
    await (tokens.length > 0
      ? secureStore.setItem(storageKey, JSON.stringify(tokens))
      : secureStore.removeItem(storageKey));
    return tokens;
  });
}

async function tryToRevoke(token: string): Promise<void> {
  await signOut({ token }).catch((error: ApiError) => {
    if (error.status !== 401) throw error;
  });
  await changeTokens((tokens) => tokens.filter((other) => other !== token));
}

/** Asks the server to revoke a token. Until that works, the token is stored so that `revokeLeftovers` can try again. */
export async function revoke(token: string): Promise<void> {
  await changeTokens((tokens) => [...tokens, token]).catch(() => undefined);
  await tryToRevoke(token).catch(() => undefined);
}

/** Finishes the sign-outs that were made with no connection. */
export async function revokeLeftovers(): Promise<void> {
  const tokens = await changeTokens((kept) => kept).catch(() => []);
  await Promise.allSettled(tokens.map(tryToRevoke));
}
