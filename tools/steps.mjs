// The steps that install the workspace and build dist/. Each is redone only when its inputs changed. Runs on Node 20.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root, run } from './run.mjs';

const notAnInput =
  /^(node_modules|dist|testing|android|ios|\..*|expo-env\.d\.ts|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

function filesIn(path) {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !notAnInput.test(name))
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

/** Progress goes to standard error, which keeps the output of `npm pack` clean. */
async function step(title, inputs, output, work) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesIn(join(root, input))))
    hash.update(file).update(readFileSync(file));
  const digest = hash.digest('hex');
  const stamp = join(root, `${output}.stamp`);
  if (existsSync(join(root, output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;

  rmSync(stamp, { force: true });
  process.stderr.write(`${title} `);
  const dots = setInterval(() => process.stderr.write('.'), 2000);
  const result = await work();
  clearInterval(dots);
  console.error(result.ok ? ` ${result.seconds} s` : ` failed\n${result.output}`);
  if (!result.ok) process.exit(1);
  writeFileSync(stamp, digest);
}

const lock = ['pnpm-lock.yaml', 'pnpm-workspace.yaml', 'patches'];
const app = [
  'shell',
  'features',
  'forms',
  'ui',
  'navigation',
  'client',
  'state',
  'device',
  'theme',
  'i18n',
  'rules',
];

const installPackages = () =>
  step('Installing packages', lock, 'node_modules/.pnpm', () =>
    run('.', 'npx -y pnpm@12.31.0 install --frozen-lockfile', {
      // A global install from git passes its settings down, and has put npm's own node_modules here for pnpm to replace.
      env: { CI: 'true', npm_config_global: 'false' },
    }),
  );

export const buildDemoPage = 'tsdown --config demo/page/browser/tsdown.config.mjs';

/** By their folders in dist/. */
const builds = {
  server: () =>
    step('Building the server', [...lock, 'server', 'rules'], 'dist/server', () => {
      rmSync(join(root, 'dist/server'), { recursive: true, force: true });
      return run('server', 'tsdown --no-clean');
    }),
  demo: () =>
    step("Building the demo's page", [...lock, 'server/demo/page'], 'dist/demo', () =>
      run('server', buildDemoPage),
    ),
  web: () =>
    step('Building the app (about a minute the first time)', [...lock, ...app], 'dist/web', () =>
      run('shell', 'npm run export:web'),
    ),
};

export const allBuilds = Object.keys(builds);

/** Installs the packages, then makes the named builds. */
export async function setUp(names) {
  await installPackages();
  for (const name of new Set(names)) await builds[name]();
}
