import { expect, test } from 'vitest';
import { ok } from '../testing/index.ts';
import { serverForFile } from '../testing/suite.ts';

const server = await serverForFile();

test('requests that arrive together each get their own sign-in, and a sign-out holds from the next', async () => {
  const homes = [await server.addHome(), await server.addHome(), await server.addHome()];
  const tokens = homes.map(({ resident }) => resident.token);
  const ask = () =>
    Promise.all(
      [...tokens, 'unknown', tokens[0]].map(async (token) => {
        const reply = await server.app.inject({ url: '/me', headers: { authorization: `Bearer ${token}` } });
        return reply.json().residents?.[0].id ?? reply.statusCode;
      }),
    );
  const [first, second, third] = homes.map(({ resident }) => resident.id);
  expect(await ask()).toEqual([first, second, third, 401, first]);

  await ok(homes[0].api.post('/auth/sign-out'));
  expect(await ask()).toEqual([401, second, third, 401, 401]);
});
