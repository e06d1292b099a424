// Installs the packed tarball outside the checkout and runs it, as a provider would, on the machine's own Node.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { root } from './run.mjs';

const folder = mkdtempSync(join(tmpdir(), 'concierge-install-'));
after(() => rmSync(folder, { recursive: true, force: true }));

const PATH = process.env.PATH.split(delimiter)
  .filter((entry) => !entry.includes('node_modules'))
  .join(delimiter);
const npm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, env: { ...process.env, PATH }, encoding: 'utf8' });

const [{ filename, version }] = JSON.parse(npm(root, 'pack', '--json', '--pack-destination', folder));
writeFileSync(join(folder, 'package.json'), '{}');
npm(folder, 'install', '--prefer-offline', `./${filename}`);

function concierge(t, args, env) {
  const child = spawn(join(folder, 'node_modules/.bin/concierge'), args, {
    cwd: folder,
    env: { PATH, PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  t.after(() => child.kill());
  const printed = async (pattern) => {
    while (!pattern.test(output)) {
      assert.equal(child.exitCode, null, output);
      await setTimeout(50);
    }
    return pattern.exec(output)[1];
  };
  return { child, ended, printed };
}

async function get(url, headers) {
  const response = await fetch(url, { headers });
  assert.equal(response.status, 200, url);
  return response.text();
}

async function assertServesApp(url) {
  const scripts = [...(await get(`${url}/`)).matchAll(/<script src="([^"]+)"/g)];
  const code = (await Promise.all(scripts.map(([, script]) => get(url + script)))).join('');
  const [, font] = /"(\/app\/assets\/[^"]+\.(?:ttf|woff2))"/.exec(code);
  await get(url + font);
  await get(`${url}/docs/static/swagger-ui-bundle.js`);
}

test('the tests run on the versions that the package installs', () => {
  const read = (path) => JSON.parse(readFileSync(join(root, path), 'utf8'));
  for (const [name, version] of Object.entries(read('package.json').dependencies))
    if (name !== 'node')
      assert.equal(read(`server/node_modules/${name}/package.json`).version, version, name);
});

test('the installed command prints its version', async (t) => {
  assert.deepEqual(await concierge(t, ['--version']).ended, { code: 0, output: `${version}\n` });
});

test(
  'the installed demo serves the app and its page, signs in, exports a PDF, and its printed command alerts once',
  { timeout: 180_000 },
  async (t) => {
    const { printed } = concierge(t, ['demo']);
    const url = await printed(/Open (\S+)\/app\//);
    await assertServesApp(url);
    const page = await printed(/Start at (\S+)/);
    for (const file of ['', '/page.js', '/page.css', '/fonts/400Regular.ttf']) await get(page + file);

    const post = (path, body) =>
      fetch(url + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
    const identifier = 'ana@example.com';
    await post('/auth/code', { identifier });
    const { token } = await (
      await post('/auth/verify', { identifier, code: await printed(/Code for \S+ (\d{6})/) })
    ).json();
    const signedIn = { authorization: `Bearer ${token}` };
    assert.match(await get(`${url}/visit-records/export?format=pdf&view=visits`, signedIn), /^%PDF/);

    const unread = async () =>
      JSON.parse(await get(`${url}/alerts?type=remote_battery_low&unread=true`, signedIn)).items.length;
    const before = await unread();
    const command = await printed(/(curl [^]+?\]\}')/);
    for (const pause of [0, 1100]) {
      await setTimeout(pause);
      assert.equal(JSON.parse(execFileSync('sh', ['-c', command], { stdio: 'pipe' })).accepted, 1);
      assert.equal(await unread(), before + 1);
    }
  },
);

test(
  'the installed server names a missing setting, serves the app, and stops on SIGTERM',
  { timeout: 180_000 },
  async (t) => {
    const refused = await concierge(t, ['serve']).ended;
    assert.equal(refused.code, 1);
    assert.match(refused.output, /^CONCIERGE_PROVIDER_KEY: .*\n$/);

    const { child, ended, printed } = concierge(t, ['serve'], {
      CONCIERGE_PROVIDER_KEY: 'k'.repeat(32),
      CONCIERGE_SMTP_URL: 'smtp://127.0.0.1:2525',
      CONCIERGE_MAIL_FROM: 'portaria@example.com',
    });
    const url = await printed(/Listening on (\S+)/);
    await assertServesApp(url);
    assert.equal((await fetch(`${url}/demo`)).status, 404);
    child.kill('SIGTERM');
    assert.equal((await ended).code, 0);
  },
);
