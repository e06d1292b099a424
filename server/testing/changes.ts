import { expect } from 'vitest';
import { ok, openSocket } from './caller.ts';

/** Opens the socket that the app uses. `told(count)` waits until it has heard of that many changes to the topic. */
export async function followTopic(server, { api }, topic) {
  const { ticket } = await ok(api.post('/ws-tickets'));
  const { frames } = await openSocket(`${server.url}/ws?token=${ticket}`);
  await expect.poll(() => frames).toContainEqual({ type: 'ready' });
  return (count) =>
    expect.poll(() => frames.filter(({ topics }) => topics?.includes(topic))).toHaveLength(count);
}
