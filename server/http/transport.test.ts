import { describe, expect, test } from 'vitest';
import { postgresUrl } from '../testing/index.ts';
import { serverForFile } from '../testing/suite.ts';

describe.skipIf(postgresUrl)('behind a declared proxy', async () => {
  if (postgresUrl) return;
  const { app, db } = await serverForFile({ proxies: ['192.0.2.0/28', '2001:db8::1'] });
  let people = 0;

  /** The refusal of a request from that peer, or the address that the code limits counted it under. */
  async function seenAs(remoteAddress, forwardedFor) {
    const identifier = `person${people++}@example.com`;
    const headers = { 'x-forwarded-for': forwardedFor };
    const reply = await app.inject({
      method: 'POST',
      url: '/auth/code',
      remoteAddress,
      headers,
      body: { identifier },
    });
    const code = db.selectFrom('one_time_codes').select('address').where('identifier', '=', identifier);
    return (await code.executeTakeFirst())?.address ?? reply.json().code;
  }

  test.each([
    ['192.0.2.5', '203.0.113.7', '203.0.113.7'],
    ['::ffff:192.0.2.5', '203.0.113.7', '203.0.113.7'],
    ['2001:db8::1', '198.51.100.1, 203.0.113.7', '203.0.113.7'],
    ['127.0.0.1', '203.0.113.7', '127.0.0.1'],
    ['192.0.2.99', '192.0.2.5', 'tls_required'],
  ])('a request from %s for %s is seen as %s', async (peer, forwardedFor, expected) => {
    expect(await seenAs(peer, forwardedFor)).toBe(expected);
  });

  test('a health check may go around the proxy', async () => {
    expect((await app.inject({ url: '/health', remoteAddress: '192.0.2.99' })).statusCode).toBe(200);
  });
});
