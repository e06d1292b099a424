import { saveSignIn, useSession } from '@concierge/state';
import { QueryObserver } from '@tanstack/react-query';
import { queryClient, refreshLists } from '../cache/queryClient';
import { getMe, updateMe } from '../generated';
import { ApiError } from './apiError';

afterEach(() => queryClient.clear());

test("a 422 carries its fields, in the reader's language", async () => {
  const { resident } = await server.addHome();
  await saveSignIn({ token: resident.token, residentId: resident.id });
  await expect(updateMe({ name: '' })).rejects.toMatchObject({
    status: 422,
    offline: false,
    fields: { name: 'Fill in this field.' },
  });
});

test('a 401 signs out, unless it is the late answer to an earlier sign-in', async () => {
  const { resident } = await server.addHome();
  await saveSignIn({ token: 'revoked', residentId: null });
  const late = expect(getMe()).rejects.toMatchObject({ status: 401 });
  await saveSignIn({ token: resident.token, residentId: null });
  await late;
  expect(useSession.getState().token).toBe(resident.token);

  await resident.api.post('/auth/sign-out');
  await expect(getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(useSession.getState().token).toBeNull();
});

test.each([
  ['no reply', undefined, { status: 0, code: 'offline', offline: true }],
  ["a proxy's page", { status: 502, data: '<html>', headers: {} }, { code: 'offline', offline: true }],
  [
    'a wait',
    { status: 429, data: { code: 'wait' }, headers: { 'retry-after': '42' } },
    { retryAfter: 42, offline: false },
  ],
  [
    'a refused download',
    {
      status: 404,
      data: Uint8Array.from(Buffer.from('{"code":"not_found","message":"Não há"}')).buffer,
      headers: {},
    },
    { code: 'not_found', message: 'Não há' },
  ],
])('reads %s', (_name, response, expected) => {
  expect(new ApiError(response)).toMatchObject(expected);
});

test('a refresh during a first load asks again, since that load may predate the change', async () => {
  const answers = [new Promise(() => {}), 'after the change'];
  const observer = new QueryObserver(queryClient, { queryKey: ['/alerts'], queryFn: () => answers.shift() });
  const stop = observer.subscribe(() => {});
  await refreshLists('/alerts');
  expect(observer.getCurrentResult().data).toBe('after the change');
  stop();
});
