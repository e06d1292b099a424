import { createServer as createHttpServer } from 'node:http';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { SMTPServer } from 'smtp-server';
import { describe, expect, test } from 'vitest';
import { ok, postgresUrl } from './testing/index.ts';
import { deadPort, listenForTest } from './testing/network.ts';
import { startPostOffice } from './testing/postOffice.ts';
import { serverForFile } from './testing/suite.ts';
import { smsHookSender, smtpSender } from './senders.ts';

describe.skipIf(postgresUrl)('sending codes', async () => {
  if (postgresUrl) return;
  const server = await serverForFile();
  const { api, resident } = await server.addHome({ resident: { phone: '11987650001' } });
  const useSenders = (smtpPort, smsPort) =>
    Object.assign(server.context.senders, {
      email: smtpSender(`smtp://ana:p%40ss@127.0.0.1:${smtpPort}`, 'Portaria <portaria@example.com>'),
      sms: smsHookSender(`http://ana:p%40ss@127.0.0.1:${smsPort}/send`),
    });
  const askBoth = () =>
    Promise.all(
      [resident.email, resident.phone].map((identifier) => server.anyone.post('/auth/code', { identifier })),
    );
  const notSent = Array(2).fill({ status: 503, body: { code: 'code_not_sent' } });
  const logged = () => server.logs.splice(0).map((line) => JSON.parse(line));

  test('a code arrives by SMTP and at the SMS hook, each with its password, and signs in', async () => {
    const received = {};
    const smtp = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onAuth: ({ username, password }, _session, done) => done(null, { user: `${username}:${password}` }),
      async onData(stream, { user, envelope }, done) {
        received[envelope.rcptTo[0].address] = { user, message: await text(stream) };
        done();
      },
    });
    const hook = createHttpServer(async (request, response) => {
      const { to, text: message } = JSON.parse(await text(request));
      received[to] = { user: atob(request.headers.authorization.split(' ')[1]), message };
      response.end();
    });
    useSenders(await listenForTest(smtp.server), await listenForTest(hook));
    await askBoth();
    expect(received[resident.email].message).toContain('From: Portaria <portaria@example.com>');
    for (const identifier of [resident.email, resident.phone]) {
      expect(received[identifier].user).toBe('ana:p@ss');
      const [, code] = /code is (\d{6})/.exec(received[identifier].message);
      await ok(server.anyone.post('/auth/verify', { identifier, code }));
    }
  });

  test('senders that are down give a clear error, log the cause and use up no limit', async () => {
    useSenders(await deadPort(), await deadPort());
    for (let tries = 0; tries < 6; tries++) expect(await askBoth()).toMatchObject(notSent);
    const lines = logged();
    expect(lines).toMatchObject(
      Array(12).fill({ msg: 'a code could not be sent', err: { code: expect.any(String) } }),
    );
    expect(JSON.stringify(lines)).not.toMatch(/p(@|%40)ss/);
  });

  test('a refusal or a redirect is not taken for a delivery', async () => {
    const smtp = createServer((socket) => socket.end('554 Go away\r\n'));
    const hook = createHttpServer((request, response) =>
      response.writeHead(request.url === '/send' ? 302 : 200, { location: '/login' }).end(),
    );
    useSenders(await listenForTest(smtp), await listenForTest(hook));
    expect(await askBoth()).toMatchObject(notSent);
  });

  test('senders that hang give up, and meanwhile other requests are answered', async () => {
    let waiting = 0;
    const dripping = createServer((socket) => {
      waiting++;
      socket.write('220 Hello\r\n');
      const drip = setInterval(() => socket.write('250-Wait\r\n'), 500);
      socket.on('close', () => clearInterval(drip));
    });
    useSenders(await listenForTest(dripping), await listenForTest(createServer(() => waiting++)));
    let answered = false;
    const replies = askBoth().finally(() => (answered = true));
    await expect.poll(() => waiting).toBe(2);
    await ok(api.patch('/me', { name: 'Ana Lima' }));
    expect(answered).toBe(false);
    expect(await replies).toMatchObject(notSent);
  });
});

describe.skipIf(postgresUrl)('the senders', () => {
  const message = { to: 'ana@example.com', subject: 'Olá', text: 'Olá' };
  const never = () => new Promise(() => {});
  const failures = (...senders) =>
    Promise.all(senders.map((send) => send(message).catch(({ failure }) => failure)));

  test("e-mails share three connections, greet with the sender's domain, and say that a machine sent them", async () => {
    const office = await startPostOffice();
    await Promise.all(Array.from({ length: 12 }, () => office.senders.email(message)));
    expect(office.calls.email).toBe(3);
    expect(office.received).toMatchObject(
      Array(12).fill({
        greeting: 'example.com',
        text: expect.stringContaining('Auto-Submitted: auto-generated'),
      }),
    );
  });

  test('the SMTP address can set the greeting and fewer connections', async () => {
    const office = await startPostOffice();
    const send = smtpSender(
      `${office.smtpUrl}?name=mail.example.com&maxConnections=1`,
      'portaria@example.com',
    );
    await Promise.all([send(message), send(message)]);
    expect([office.calls.email, office.received[0].greeting]).toEqual([1, 'mail.example.com']);
  });

  test('after a timeout, a message may have gone only if it was handed over', async () => {
    const [slow, mute] = [await startPostOffice(), await startPostOffice()];
    slow.onMail = slow.onText = mute.onGreeting = never;
    const noHandshake = smsHookSender(`https://127.0.0.1:${await listenForTest(createServer())}`);
    expect(await failures(slow.senders.email, slow.senders.sms, mute.senders.email, noHandshake)).toEqual([
      'unsure',
      'unsure',
      'down',
      'down',
    ]);
    expect(slow.received).toHaveLength(2);
  });

  test('a text may have gone if the hook waited for its own service, and then answered 502', async () => {
    const office = await startPostOffice();
    office.onText = () => setTimeout(3_100, 502);
    expect(await failures(office.senders.sms)).toEqual(['unsure']);
  });

  test.each([
    [204, undefined],
    [502, 'down'],
    [504, 'unsure'],
  ])('an SMS hook that answers %i at once fails as: %s', async (status, failure) => {
    const office = await startPostOffice();
    office.onText = () => status;
    expect(await failures(office.senders.sms)).toEqual([failure]);
  });
});
