// The demo's server as `npm run dev` runs it. Its data outlives a restart, so a save signs nobody out.
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { listen } from '../../server/cli/listen.ts';
import { openFolder } from '../../server/database/folder.ts';
import { createDemo } from '../../server/demo/createDemo.ts';

const folder = process.env.DEV_FOLDER;
const data = join(folder, 'data');
const sampleIsWhole = join(folder, 'sample-is-whole');

// A save may have stopped the first start halfway through the sample data.
if (!existsSync(sampleIsWhole)) rmSync(data, { recursive: true, force: true });
const server = await createDemo({
  database: await openFolder(data),
  providerKey: process.env.CONCIERGE_PROVIDER_KEY,
  pageRoot: join(folder, 'page'),
  appUrl: process.env.DEV_APP_URL,
});
writeFileSync(sampleIsWhole, '');

console.log(`Listening on ${await listen(server, '127.0.0.1', Number(process.env.PORT))}`);
