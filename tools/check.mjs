// Runs every check, or those whose names are given: `npm test -- server browser`.
import { availableParallelism } from 'node:os';
import { run } from './run.mjs';

const postgresUrl = process.env.TEST_DATABASE_URL;
const embedded = { TEST_DATABASE_URL: '' };

/** It rewrites stale files, so it runs before anything reads them. */
const generated = [{ name: 'generated', folder: '.', command: 'node tools/generate.mjs --check' }];

/** Each of these keeps about one core busy, so they run side by side. */
const light = [
  { name: 'lint', folder: '.', command: 'eslint --max-warnings 0 .' },
  { name: 'lint-rules', folder: 'tools', command: 'node --test eslint.test.mjs' },
  { name: 'types', folder: '.', command: 'tsc -p . && tsc -p server && tsc -p bench' },
  { name: 'install', folder: 'tools', command: 'node --test install.test.mjs' },
  { name: 'prebuild', folder: 'tools', command: 'node --no-warnings --test prebuild.test.mjs' },
  { name: 'format', folder: '.', command: 'prettier --check --log-level warn .' },
  { name: 'rules', folder: 'rules', command: 'vitest run' },
];

/** Each of these uses every core but also waits, so two run at once. */
const heavy = [
  { name: 'server', folder: 'server', command: 'vitest run', env: embedded },
  {
    name: 'postgres',
    folder: 'server',
    command: 'vitest run',
    skip: !postgresUrl && 'set TEST_DATABASE_URL to run the server suite on PostgreSQL too',
  },
  { name: 'native', folder: 'shell', command: 'npm run -s test', env: embedded },
  { name: 'bundles', folder: 'shell', command: 'npm run -s export:native' },
];

const browser = [{ name: 'browser', folder: 'e2e', command: 'npm run -s test', env: embedded }];

const names = [...generated, ...light, ...heavy, ...browser].map(({ name }) => name);
const wanted = process.argv.slice(2);
if (wanted.some((name) => !names.includes(name))) {
  console.error(`The checks are: ${names.join(', ')}.`);
  process.exit(1);
}

const results = { passed: [], failed: [], skipped: [] };

async function runAll(checks, atOnce) {
  const queue = checks.filter(({ name }) => wanted.length === 0 || wanted.includes(name));
  const work = async () => {
    for (let check = queue.shift(); check; check = queue.shift()) {
      if (check.skip) {
        console.log(`== ${check.name}: skipped; ${check.skip}\n`);
        results.skipped.push(check.name);
        continue;
      }
      console.log(`== ${check.name}: running`);
      const { ok, output, seconds } = await run(check.folder, check.command, check.env);
      const outcome = ok ? 'passed' : 'failed';
      console.log(`${output.trimEnd()}\n== ${check.name}: ${outcome} in ${seconds} s\n`);
      results[outcome].push(check.name);
    }
  };
  await Promise.all(Array.from({ length: atOnce }, work));
}

await runAll(generated, 1);
await runAll(light, availableParallelism());
await runAll(heavy, 2);
await runAll(browser, 1);

const { passed, failed, skipped } = results;
if (failed.length > 0) console.log(`Failed: ${failed.join(', ')}`);
if (skipped.length > 0) console.log(`Skipped: ${skipped.join(', ')}`);
console.log(`checks: ${passed.length} passed, ${failed.length} failed, ${skipped.length} skipped`);
process.exitCode = failed.length > 0 ? 1 : 0;
