// Writes the native projects, which needs no SDK, and checks what a phone would be told.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { hash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  globSync,
  mkdtempSync,
  readFileSync,
  realpathSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { buildNumberOf, checkPrivacyUrl, readPinning } from '../shell/plugins/releaseSettings.ts';
import { root } from './run.mjs';

const modules = join(root, 'shell/node_modules');
const expo = realpathSync(join(modules, 'expo'));
const fromExpo = createRequire(join(expo, 'package.json'));
const { XML } = fromExpo('@expo/config-plugins');
const plist = createRequire(fromExpo.resolve('@expo/config-plugins'))('@expo/plist').default;

const pins = ['key in use', 'spare key'].map((key) => hash('sha256', key, 'base64'));
const release = {
  CONCIERGE_URL: 'https://portaria.example.com:8443',
  CONCIERGE_PINS: pins.join(),
  CONCIERGE_PRIVACY_URL: 'https://example.com/privacidade',
};

/** Without the last, Expo asks each package manager for a global image library. */
const quietExpo = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_IMAGE_UTILS_NO_SHARP: '1' };

const scratch = mkdtempSync(join(tmpdir(), 'concierge-prebuild-'));
after(() => rmSync(scratch, { recursive: true, force: true }));

/** Prebuild edits the folder that it runs in, so it gets a copy. */
function prebuild(settings, platform = 'all') {
  const folder = mkdtempSync(join(scratch, 'shell-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(join(root, 'shell', name), join(folder, name), { recursive: true });
  symlinkSync(modules, join(folder, 'node_modules'), 'junction');
  const options = ['--no-install', '--platform', platform, '--template', join(expo, 'template.tgz')];
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [join(expo, 'bin/cli'), 'prebuild', ...options],
    {
      cwd: folder,
      env: { PATH: process.env.PATH, HOME: process.env.HOME, ...quietExpo, ...settings },
      encoding: 'utf8',
    },
  );
  const read = (pattern) => readFileSync(join(folder, globSync(pattern, { cwd: folder })[0]), 'utf8');
  return { status, output: stdout + stderr, read };
}

const manifestOf = async (text) => (await XML.parseXMLAsync(text)).manifest;
const appManifest = 'android/app/src/main/AndroidManifest.xml';

describe('a release', () => {
  const { status, output, read } = prebuild(release);
  assert.equal(status, 0, output);
  const info = plist.parse(read('ios/*/Info.plist'));

  test("numbers both builds by the version, and answers Apple's question on encryption", () => {
    const { version } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
    const number = String(buildNumberOf(version));
    assert.deepEqual(
      /versionCode (\d+)\s+versionName "(.*)"/.exec(read('android/app/build.gradle')).slice(1),
      [number, version],
    );
    assert.deepEqual([info.CFBundleVersion, info.CFBundleShortVersionString], [number, version]);
    assert.equal(info.ITSAppUsesNonExemptEncryption, false);
  });

  test('pins the server and allows no cleartext on Android', async () => {
    const [{ $: application }] = (await manifestOf(read(appManifest))).application;
    assert.equal(application['android:usesCleartextTraffic'], 'false');
    assert.equal(application['android:allowBackup'], 'false');
    const resource = application['android:networkSecurityConfig'].slice(1);
    assert.equal(
      read(`android/app/src/main/res/${resource}.xml`).replace(/<\?.*\?>|\n\s*/g, ''),
      '<network-security-config><base-config cleartextTrafficPermitted="false"/><domain-config>' +
        '<domain includeSubdomains="false">portaria.example.com</domain><pin-set>' +
        pins.map((pin) => `<pin digest="SHA-256">${pin}</pin>`).join('') +
        '</pin-set></domain-config></network-security-config>',
    );
  });

  test('has the fonts built in, so that the app need not load them', () => {
    const files = ['Inter_400Regular.ttf', 'Inter_600SemiBold.ttf', 'Inter_700Bold.ttf'];
    assert.deepEqual([...info.UIAppFonts], files);
    for (const file of files) assert.notEqual(read(`android/app/src/main/assets/fonts/${file}`), '');
  });

  test('pins the server and allows no cleartext on iOS', () => {
    assert.deepEqual(structuredClone(info.NSAppTransportSecurity), {
      NSAllowsArbitraryLoads: false,
      NSPinnedDomains: {
        'portaria.example.com': {
          NSPinnedLeafIdentities: pins.map((pin) => ({ 'SPKI-SHA256-BASE64': pin })),
        },
      },
    });
  });

  test('asks iOS for foreground location, the camera and photos, in both languages, and for nothing else', () => {
    const prompts = [
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ];
    assert.deepEqual(
      Object.keys(info)
        .filter((key) => key.includes('UsageDescription'))
        .sort(),
      prompts,
    );
    const wording = (language) =>
      Object.fromEntries(
        [...read(`ios/**/${language}.lproj/InfoPlist.strings`).matchAll(/"?(\w+)"? = "(.*)";/g)].map(
          (found) => found.slice(1),
        ),
      );
    for (const prompt of prompts) {
      assert.equal(wording('pt-BR')[prompt], info[prompt]);
      assert.match(info[prompt], /você|suas/);
      assert.match(wording('en')[prompt], /your/i);
    }
    assert.deepEqual(
      info.UIBackgroundModes.filter((mode) => mode !== 'fetch'),
      ['processing'],
    );
    assert.doesNotMatch(read('ios/*/*.entitlements'), /aps-environment/);
  });

  test("asks Android for the same and notifications, counting what the packages' own manifests add", async () => {
    const packages = Object.keys(JSON.parse(read('package.json')).dependencies)
      .map((name) => join(modules, name, 'android/src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path));
    const texts = [read(appManifest), ...packages.map((path) => readFileSync(path, 'utf8'))];
    const uses = (await Promise.all(texts.map(manifestOf))).flatMap(
      (manifest) => manifest['uses-permission'] ?? [],
    );
    const names = (list) =>
      new Set(list.map(({ $ }) => $['android:name'].replace('android.permission.', '')));
    const removed = names(uses.filter(({ $ }) => $['tools:node'] === 'remove'));
    const withoutPrompt = new Set([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'VIBRATE',
      'RECEIVE_BOOT_COMPLETED',
    ]);
    assert.deepEqual([...names(uses).difference(removed).difference(withoutPrompt)].sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'POST_NOTIFICATIONS',
      // Photos, up to Android 12.
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });
});

for (const platform of ['android', 'ios'])
  test(`${platform} refuses to configure with one pin`, () => {
    const { status, output } = prebuild({ ...release, CONCIERGE_PINS: pins[0] }, platform);
    assert.notEqual(status, 0);
    assert.match(output, /CONCIERGE_PINS: a release needs two different pins/);
  });

for (const platform of ['android', 'ios'])
  test(`${platform} refuses to configure without a privacy policy`, () => {
    const { status, output } = prebuild({ ...release, CONCIERGE_PRIVACY_URL: '' }, platform);
    assert.notEqual(status, 0);
    assert.match(output, /CONCIERGE_PRIVACY_URL: a release needs/);
  });

test('a development build needs no pins or privacy policy, and may reach the local network', () => {
  const { status, output, read } = prebuild({ CONCIERGE_BUILD: 'development' }, 'ios');
  assert.equal(status, 0, output);
  assert.equal(plist.parse(read('ios/*/Info.plist')).NSAppTransportSecurity.NSAllowsLocalNetworking, true);
});

test('each unfit setting is named', () => {
  for (const CONCIERGE_URL of [undefined, 'portaria.example.com', 'http://example.com', 'https://192.0.2.1'])
    assert.throws(() => readPinning({ ...release, CONCIERGE_URL }), /^Error: CONCIERGE_URL/);
  for (const CONCIERGE_PINS of [undefined, `${pins[0]},${pins[0]}`, `${pins[0]},${hash('sha256', 'hex')}`])
    assert.throws(() => readPinning({ ...release, CONCIERGE_PINS }), /^Error: CONCIERGE_PINS/);
  for (const CONCIERGE_PRIVACY_URL of [undefined, 'example.com/privacidade', 'http://example.com'])
    assert.throws(() => checkPrivacyUrl({ CONCIERGE_PRIVACY_URL }), /^Error: CONCIERGE_PRIVACY_URL/);
  assert.deepEqual(
    readPinning({ ...release, CONCIERGE_PINS: ` sha256/${pins[0]},\n${pins[1]} ` }).pins,
    pins,
  );
});

test('a later version has a higher build number, and one that could not is refused', () => {
  assert.deepEqual(
    ['1.2.0', '1.2.999', '1.10.0', '2.0.0'].map(buildNumberOf),
    [1_002_000, 1_002_999, 1_010_000, 2_000_000],
  );
  for (const version of ['1.2', '1.2.1000', '1.2.0-beta'])
    assert.throws(() => buildNumberOf(version), /^Error: version/);
});
