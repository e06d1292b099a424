// Runs every check, or the checks and test files that are named. Each first builds what it needs. Runs on Node 20.
//   npm test -- server browser
//   npm test -- server/features/remotes/batteryAlert.test.ts -t 'seven days'
import { planChecks } from './checks.mjs';
import { run } from './run.mjs';
import { setUp } from './steps.mjs';

let stages;
try {
  // npm starts scripts in the root, and says in INIT_CWD where it was called.
  stages = planChecks(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
await setUp([]);

const results = { passed: [], failed: [], skipped: [] };
const failureReports = [];

async function runCheck({ name, folder, command, skip, args, env, needs = [] }, prefix) {
  if (skip) {
    console.log(`== ${name}: skipped; ${skip}`);
    return results.skipped.push(name);
  }
  await setUp(needs);
  console.log(`== ${name}: running`);
  const onLine = (line) => console.log(prefix + line);
  const { ok, output, seconds } = await run(folder, command, { args, env, onLine });
  const outcome = ok ? 'passed' : 'failed';
  console.log(`== ${name}: ${outcome} in ${seconds} s`);
  results[outcome].push(name);
  if (!ok && prefix) failureReports.push(`\n== ${name}: its output again, in one piece\n${output}`);
}

for (const { checks, atOnce } of stages) {
  const sideBySide = Math.min(atOnce, checks.length) > 1;
  const width = Math.max(...checks.map(({ name }) => name.length));
  const queue = [...checks];
  const work = async () => {
    for (let check = queue.shift(); check; check = queue.shift())
      await runCheck(check, sideBySide ? `${check.name.padEnd(width)} | ` : '');
  };
  await Promise.all(Array.from({ length: atOnce }, work));
}

const { passed, failed, skipped } = results;
console.log(failureReports.join(''));
if (failed.length > 0) console.log(`Failed: ${failed.join(', ')}`);
if (skipped.length > 0) console.log(`Skipped: ${skipped.join(', ')}`);
console.log(`checks: ${passed.length} passed, ${failed.length} failed, ${skipped.length} skipped`);
process.exitCode = failed.length > 0 ? 1 : 0;
