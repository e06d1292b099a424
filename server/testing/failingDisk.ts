// Preloaded into a server. Once the file that FAIL_AFTER names exists, the call that FAILING_CALL names finds the disk full.
import fs from 'node:fs';

const call = process.env.FAILING_CALL;
const original = fs[call];

fs[call] = (descriptor, ...rest) => {
  if (descriptor > 2 && fs.existsSync(process.env.FAIL_AFTER))
    throw Object.assign(new Error('full'), { code: 'ENOSPC' });
  return original(descriptor, ...rest);
};
