import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { planChecks } from './checks.mjs';
import { root, run } from './run.mjs';

const plan = (args, cwd = root) => planChecks(args, cwd).flatMap(({ checks }) => checks);

test('a test file gets its own runner, and only the builds that it reads', () => {
  for (const [file, command, needs] of [
    ['server/jobs.test.ts', 'vitest', []],
    ['rules/rules.test.ts', 'vitest', []],
    ['ui/base/contrast.unit.test.ts', 'jest', []],
    ['e2e/start.test.ts', 'playwright', ['web', 'demo']],
    ['tools/eslint.test.mjs', 'node', []],
    ['tools/install.test.mjs', 'node', ['server', 'demo', 'web']],
  ])
    assert.deepEqual(
      plan([file]).map((check) => [check.name, check.command, check.needs ?? []]),
      [[file, command, needs]],
    );
});

test('checks go by name, and a file by its path from where npm was called', () => {
  const checks = plan(['jobs.test.ts', 'rules', 'lint'], join(root, 'server'));
  assert.deepEqual(
    checks.map(({ name }) => name),
    ['lint', 'rules', 'server/jobs.test.ts'],
  );
});

test('anything else is refused, so that a typing mistake passes nothing', () => {
  for (const arg of ['sever', 'server/missing.test.ts', 'server/jobs.ts', 'server/features'])
    assert.throws(() => plan([arg]), /neither a test file nor a check/);
  assert.throws(() => plan(['server', '-t', 'alert']), /Name a test file before -t/);
});

test("one file runs with its flags, and its runner's verdict is in the closing line", async () => {
  const check = (...flags) =>
    run('.', 'node', { args: ['tools/check.mjs', join(root, 'rules/identity.test.ts'), ...flags] });
  const passed = await check();
  assert.match(passed.output, /Test Files.+1 passed[^]+\nchecks: 1 passed, 0 failed, 0 skipped\n$/);
  assert.equal(passed.ok, true);

  const failed = await check('--no-such-flag');
  assert.match(failed.output, /checks: 0 passed, 1 failed, 0 skipped\n$/);
  assert.equal(failed.ok, false);
});
