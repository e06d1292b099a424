// The server beside the programs that docs/operations.md puts around it.
import { once } from 'node:events';
import { chmodSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { request } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { smsHookSender } from '../senders.ts';
import { makeCertificate } from '../testing/certificate.ts';
import { ok, openSocket, postgresUrl, startTestServer, testProviderKey } from '../testing/index.ts';
import { freePort, listenForTest } from '../testing/network.ts';
import { byPhone, prepareServe, scratchFolder, startServe } from '../testing/process.ts';
import { documentedExample, findProgram, startProgram } from '../testing/programs.ts';

const [nginx, pgbouncer] = [findProgram('nginx'), findProgram('pgbouncer')];

/** Started as root, both programs switch to another user, who must be able to read their files. */
function sharedFolder() {
  const folder = scratchFolder();
  chmodSync(folder, 0o755);
  return folder;
}

async function startNginx(upstream) {
  const [folder, port, certificate] = [sharedFolder(), await freePort(), makeCertificate()];
  const site = documentedExample('nginx')
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('http://127.0.0.1:8080', upstream)
    .replace(/\S+fullchain\.pem/, certificate.CONCIERGE_TLS_CERT)
    .replace(/\S+privkey\.pem/, certificate.CONCIERGE_TLS_KEY)
    .replaceAll('/var/log/nginx', folder);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (use) => `${use}_temp_path ${use};`,
  );
  const main = `daemon off; pid pid; events {} http { access_log off; ${scratch.join(' ')}\n${site}}`;
  writeFileSync(join(folder, 'nginx.conf'), main);
  await startProgram(nginx, ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], { port });
  const logs = () => ['concierge.log', 'concierge-error.log'].map((name) => readFileSync(join(folder, name)));
  return { origin: `127.0.0.1:${port}`, ca: readFileSync(certificate.CONCIERGE_TLS_CERT), logs };
}

test.runIf(nginx && !postgresUrl)(
  'behind nginx, refusals of large requests arrive as they are, sockets work, and no token is logged',
  async () => {
    const server = await startTestServer({ proxies: ['127.0.0.1'] });
    onTestFinished(server.close);
    const { condominium, unit, resident } = await server.addHome();
    const { origin, ca, logs } = await startNginx(server.url);
    async function post(path, key, type, body) {
      const headers = { authorization: `Bearer ${key}`, 'content-type': type };
      const sending = request(`https://${origin}${path}`, { method: 'POST', headers, ca, agent: false });
      const [response] = await once(sending.end(body), 'response');
      return `${response.statusCode} ${/"code":"(\w+)"/.exec(await text(response))?.[1]}`;
    }

    const events = `/provider/condominiums/${condominium.id}/access-events`;
    const batch = JSON.stringify({ events: ['x'.repeat(7_000_000)] });
    const photo = `--b\r\nContent-Disposition: form-data; name="photos"; filename="a.jpg"\r\n\r\n${batch}\r\n--b--`;
    for (let round = 0; round < 3; round++) {
      expect(await post(events, testProviderKey, 'application/json', batch)).toBe('413 too_large');
      expect(await post(events, 'wrong', 'application/json', batch)).toBe('401 unauthenticated');
      expect(await post('/occurrences', resident.token, 'multipart/form-data; boundary=b', photo)).toBe(
        '413 too_large',
      );
    }

    const socket = new WebSocket(`wss://${origin}/ws?token=${resident.token}`, { ca });
    await once(socket, 'open');
    const heard = once(socket, 'message');
    const { serial } = await server.addRemote(unit);
    await ok(server.reportBattery(condominium, [{ serial, at: new Date(), battery_pct: 15 }]));
    expect(JSON.parse((await heard)[0])).toMatchObject({ type: 'alert' });
    socket.close();
    await expect.poll(() => logs().join()).toContain('GET /ws');
    expect(logs().join()).not.toContain(resident.token);
  },
);

test.runIf(pgbouncer && postgresUrl)(
  'through PgBouncer in session mode, the server starts, keeps time in UTC and delivers alerts',
  async () => {
    const setup = await prepareServe();
    const [url, folder, port] = [new URL(setup.settings.DATABASE_URL), sharedFolder(), await freePort()];
    const password = url.password && `password=${url.password}`;
    const settings = `
[databases]
* = host=${url.hostname} port=${url.port || 5432} user=${url.username} ${password} datestyle=German timezone=Asia/Tokyo
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = any
pool_mode = session
default_pool_size = 13`;
    writeFileSync(join(folder, 'pgbouncer.ini'), settings);
    const asUser = process.getuid() === 0 ? ['-u', 'nobody'] : [];
    await startProgram(pgbouncer, [...asUser, join(folder, 'pgbouncer.ini')], { port });
    url.host = `127.0.0.1:${port}`;

    const server = await startServe({ ...setup, settings: { ...setup.settings, DATABASE_URL: url.href } });
    const { condominium, unit, resident, api } = await server.addHome({ resident: byPhone() });
    const { frames } = await openSocket(`${server.url}/ws?token=${resident.token}`);
    const [{ id, serial }, at] = [await server.addRemote(unit), new Date().toISOString()];
    await ok(server.reportBattery(condominium, [{ serial, at, battery_pct: 15 }]));
    await expect.poll(() => frames).toMatchObject([{ type: 'alert', alert: { ref_id: id } }]);
    expect(await ok(api.get(`/remotes/${id}`))).toMatchObject({ last_seen: at });
    expect(server.output()).not.toContain('"level":50');
    await server.stop();
  },
);

test.skipIf(postgresUrl)('the SMS adapter passes a text on, and a refusal or timeout back', async () => {
  const received = [];
  const service = createServer(async (call, response) => {
    received.push([call.headers.authorization, Object.fromEntries(new URLSearchParams(await text(call)))]);
    if (received.length < 3) response.writeHead(received.length === 1 ? 201 : 402).end();
  });
  const [file, port] = [join(scratchFolder(), 'smsAdapter.mjs'), await freePort()];
  writeFileSync(file, documentedExample('js').replace('8025', port));
  const SERVICE_URL = `http://127.0.0.1:${await listenForTest(service)}`;
  const env = { SERVICE_URL, SERVICE_TOKEN: 'secret', SERVICE_SENDER: 'Portaria' };
  await startProgram(process.execPath, [file], { port, env });

  const send = () => smsHookSender(`http://127.0.0.1:${port}`)({ to: '+5511900000001', text: 'Olá & 1+1' });
  await send();
  expect(received).toEqual([
    ['Bearer secret', { From: 'Portaria', To: '+5511900000001', Body: 'Olá & 1+1' }],
  ]);
  await expect(send()).rejects.toMatchObject({ failure: 'down' });
  await expect(send()).rejects.toMatchObject({ failure: 'unsure' });
});
