// What `npm test` can run. A check's `needs` are the builds in dist/ that it reads.
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { relative, resolve, sep } from 'node:path';
import { root } from './run.mjs';
import { allBuilds } from './steps.mjs';

const embedded = { TEST_DATABASE_URL: '' };
const browserNeeds = ['web', 'demo'];

/** It rewrites stale files, so it runs before anything reads them. */
const generated = [{ name: 'generated', folder: '.', command: 'node tools/generate.mjs --check' }];

/** Each of these keeps about one core busy, so they run side by side. */
const light = [
  { name: 'lint', folder: '.', command: 'eslint --max-warnings 0 .' },
  { name: 'lint-rules', folder: 'tools', command: 'node --test eslint.test.mjs' },
  {
    name: 'types',
    folder: '.',
    command: 'tsc -p . && tsc -p server && tsc -p server/demo/page/browser && tsc -p bench',
  },
  { name: 'prebuild', folder: 'tools', command: 'node --no-warnings --test prebuild.test.mjs' },
  { name: 'format', folder: '.', command: 'prettier --check --log-level warn .' },
  { name: 'rules', folder: 'rules', command: 'vitest run' },
  { name: 'tools', folder: 'tools', command: 'node --test check.test.mjs dev/proxy.test.mjs' },
];

/** Each of these uses every core but also waits, so two run at once. `install` has the app built beside `server`. */
const heavy = [
  { name: 'server', folder: 'server', command: 'vitest run', env: embedded },
  { name: 'install', folder: 'tools', command: 'node --test install.test.mjs', needs: allBuilds },
  {
    name: 'postgres',
    folder: 'server',
    command: 'vitest run',
    skip: !process.env.TEST_DATABASE_URL && 'set TEST_DATABASE_URL to run the server suite on PostgreSQL too',
  },
  { name: 'native', folder: 'shell', command: 'npm run -s test', env: embedded },
  { name: 'bundles', folder: 'shell', command: 'npm run -s export:native' },
];

const browser = [
  { name: 'browser', folder: 'e2e', command: 'npm run -s test', env: embedded, needs: browserNeeds },
];

const stages = [
  { checks: generated, atOnce: 1 },
  { checks: light, atOnce: availableParallelism() },
  { checks: heavy, atOnce: 2 },
  { checks: browser, atOnce: 1 },
];
const names = stages.flatMap(({ checks }) => checks.map(({ name }) => name));

/** The check that runs one test file, named by its path from the root. `flags` go to its runner. */
function checkOfFile(name, flags) {
  const [folder] = name.split('/');
  const file = resolve(root, name);
  if (folder === 'server' || folder === 'rules')
    return { name, folder, command: 'vitest', args: ['run', file, ...flags] };
  // Playwright takes a pattern, which the characters of a full path could spoil.
  if (folder === 'e2e')
    return {
      name,
      folder,
      command: 'playwright',
      args: ['test', name, ...flags],
      env: embedded,
      needs: browserNeeds,
    };
  if (folder === 'tools') {
    const needs = name === 'tools/install.test.mjs' ? allBuilds : [];
    return { name, folder, command: 'node', args: ['--no-warnings', '--test', ...flags, file], needs };
  }
  return {
    name,
    folder: 'shell',
    command: 'jest',
    args: ['--runTestsByPath', file, ...flags],
    env: embedded,
  };
}

/**
 * The stages that `npm test` runs for its arguments: names of checks, paths of test files from `cwd`, and then flags for
 * those files' runner. Throws on an argument that is none of these.
 */
export function planChecks(args, cwd) {
  if (args.length === 0) return stages;
  const firstFlag = args.findIndex((arg) => arg.startsWith('-'));
  const [wanted, flags] = firstFlag < 0 ? [args, []] : [args.slice(0, firstFlag), args.slice(firstFlag)];
  const files = wanted
    .filter((arg) => !names.includes(arg))
    .map((arg) => {
      const path = resolve(cwd, arg);
      if (!/\.test\.\w+$/.test(path) || !path.startsWith(root) || !existsSync(path))
        throw new Error(`${arg} is neither a test file nor a check. The checks are: ${names.join(', ')}.`);
      return checkOfFile(relative(root, path).replaceAll(sep, '/'), flags);
    });
  if (flags.length > 0 && files.length === 0)
    throw new Error(`Name a test file before ${flags[0]}, which goes to that file's runner.`);
  const named = stages.map(({ checks, atOnce }) => ({
    checks: checks.filter(({ name }) => wanted.includes(name)),
    atOnce,
  }));
  return [...named, { checks: files, atOnce: 1 }];
}
