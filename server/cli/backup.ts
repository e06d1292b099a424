import { createReadStream, createWriteStream, existsSync, statSync } from 'node:fs';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { putInPlace } from '../database/disk.ts';
import { blame, StartupError } from '../startupError.ts';
import { callProvider } from './providerApi.ts';
import { removeOnExit } from './removeOnExit.ts';

function refuseToOverwrite(file: string): void {
  if (existsSync(file)) throw new StartupError(`${file} already exists. Choose another name.`);
}

/** Reads the file back: gzip's checksum shows that all of it arrived, whatever a proxy did on the way. */
const verify = (file: string) =>
  pipeline(
    createReadStream(file),
    createGunzip(),
    new Writable({ write: (_chunk, _encoding, next) => next() }),
  );

export async function backup(file: string): Promise<void> {
  refuseToOverwrite(file);
  const { body } = await callProvider('GET', '/backup', { replyType: 'application/gzip' });
  const draft = `${file}.${process.pid}.partial`;
  removeOnExit(draft);
  try {
    await pipeline(body ?? [], createWriteStream(draft, { flags: 'wx', mode: 0o600 }));
    await verify(draft);
    refuseToOverwrite(file);
    putInPlace(draft, file);
  } catch (error) {
    throw blame(`${file} was not saved`, error);
  }
  console.log(`Saved ${file} (${(statSync(file).size / 1e6).toFixed(1)} MB).`);
}
