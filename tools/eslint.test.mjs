// A rule that is set up wrongly reports nothing, so each of ours is shown a fault.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { root } from './run.mjs';

const eslint = new ESLint({ cwd: root });

async function brokenRules(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map(({ ruleId }) => ruleId);
}

test('JavaScript that Hermes lacks is refused in the app, and allowed on the server', async () => {
  const code = 'export const uses = [[1].toSorted(), new Intl.ListFormat(), Temporal];';
  for (const file of ['features/index.ts', 'rules/index.ts'])
    assert.deepEqual(await brokenRules(file, code), [
      'no-restricted-properties',
      'no-restricted-syntax',
      'no-restricted-globals',
    ]);
  assert.deepEqual(await brokenRules('server/server.ts', code), []);
});

test('an import cycle is refused', async () => {
  assert.deepEqual(
    await brokenRules('server/startupError.ts', "export { lockFolder } from './database/folderLock.ts';"),
    ['import/no-cycle'],
  );
});

test('an import from a higher package is refused', async () => {
  assert.deepEqual(await brokenRules('rules/index.ts', "export { toast } from '@concierge/ui';"), [
    'no-restricted-imports',
  ]);
});
