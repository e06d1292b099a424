import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { smsHookSender, smtpSender } from '../senders.ts';
import { listenForTest } from './network.ts';

export const smtpError = (responseCode) => Object.assign(new Error('No'), { responseCode });

/**
 * A real SMTP server and SMS hook on loopback, and the `senders` that reach them. While `down`, they turn everyone
 * away. Each `on…` is awaited before its answer, and may give an `smtpError` or, for a text, a status.
 */
export async function startPostOffice() {
  const office = {
    down: false,
    received: [],
    /** How many connections have been made to each. */
    calls: { email: 0, sms: 0 },
    onGreeting() {},
    onRecipient() {},
    onMail() {},
    onText() {},
    /** Cuts every connection without a word. */
    hangUp: () => sockets.forEach((socket) => socket.destroy()),
  };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onConnect: async (_session, done) => done(office.down ? smtpError(421) : await office.onGreeting()),
    onRcptTo: async ({ address }, _session, done) => done(await office.onRecipient(address)),
    async onData(stream, { envelope, hostNameAppearsAs: greeting }, done) {
      const mail = {
        to: envelope.rcptTo[0].address,
        text: (await text(stream)).replaceAll('=\r\n', ''),
        greeting,
      };
      office.received.push(mail);
      done(await office.onMail(mail));
    },
  }).on('error', () => {});
  const hook = createServer(async (request, response) => {
    if (office.down) return response.writeHead(503).end();
    const sms = await json(request);
    office.received.push(sms);
    response.writeHead((await office.onText(sms)) ?? 200).end();
  });
  const sockets = [];
  for (const [channel, server] of Object.entries({ email: smtp.server, sms: hook }))
    server.on('connection', (socket) => {
      office.calls[channel]++;
      sockets.push(socket);
    });
  office.smsUrl = `http://127.0.0.1:${await listenForTest(hook)}`;
  office.smtpUrl = `smtp://127.0.0.1:${await listenForTest(smtp.server)}`;
  office.senders = {
    email: smtpSender(office.smtpUrl, 'Portaria <portaria@example.com>'),
    sms: smsHookSender(office.smsUrl),
  };
  return office;
}

/** Runs a job with these senders. The server's sign-in codes keep their own. */
export async function runJobWith(senders, server, name) {
  const forCodes = server.context.senders;
  server.context.senders = senders;
  await server.runJob(name).finally(() => (server.context.senders = forCodes));
}
