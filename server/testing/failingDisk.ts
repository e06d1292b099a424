// Preloaded into a server. Once the file that FAIL_AFTER names exists, the call that FAILING_CALL names finds the disk full.
import fs from 'node:fs';

const { FAILING_CALL, FAIL_AFTER } = process.env;
const original = fs[FAILING_CALL];

fs[FAILING_CALL] = (descriptor, ...rest) => {
  if (descriptor > 2 && fs.existsSync(FAIL_AFTER)) throw Object.assign(new Error('full'), { code: 'ENOSPC' });
  return original(descriptor, ...rest);
};
