import { readFile, stat } from 'node:fs/promises';
import { ensureString } from 'ensure-string';
import type { RosterReply } from '../features/roster/shapes.ts';
import { StartupError } from '../startupError.ts';
import { callProvider, ProviderRefusal } from './providerApi.ts';

/** Half of what the server takes, which leaves room for accents and quotes to grow in JSON. */
const maxFileBytes = 2 * 1024 * 1024;

export interface ImportOptions {
  condominium: string;
  movedIn?: string;
  missing?: 'remove' | 'keep';
  dryRun?: boolean;
}

async function readText(file: string): Promise<string> {
  try {
    if ((await stat(file)).size <= maxFileBytes) return ensureString(await readFile(file));
  } catch (error) {
    throw new StartupError(`Cannot read ${file} (${(error as NodeJS.ErrnoException).code}).`);
  }
  throw new StartupError(`${file} is over 2 MB. Split it into smaller files.`);
}

function explain(error: unknown, file: string, condominium: string): unknown {
  if (!(error instanceof ProviderRefusal)) return error;
  if (error.status === 404)
    return new StartupError(`--condominium: the server has no condominium with the id "${condominium}".`);
  if (!error.body.fields) return error;
  const places: Record<string, string> = { file, moved_in_on: '--moved-in' };
  const problems = Object.entries(error.body.fields).map(
    ([where, what]) => `${places[where] ?? `${file}, ${where}`}: ${what}`,
  );
  return new StartupError([...problems, 'Nothing was imported.'].join('\n'));
}

const indented = (text: string) => text.replaceAll('\n', '\n  ');

/** The questions come first. The last lines, which stay on the screen, say that there are some. */
function describe({ held, changes, notes, ...counts }: RosterReply, dryRun = false): string {
  const parts = [
    ...held.map(({ unit, reason }) => [
      indented(`Held: ${unit}. Nobody is added to it until this is answered.\n${reason}`),
    ]),
    changes.map(({ unit, lines }) => indented([unit, ...lines].join('\n'))),
    ...notes.map((note) => [indented(`Note: ${note}`)]),
    Object.entries(counts).map(
      ([kind, { added, changed, unchanged }]) =>
        `${`${kind}:`.padEnd(11)}${added} added, ${changed} changed, ${unchanged} unchanged`,
    ),
    held.length > 0 ? [`Units held: ${held.length}. Answer the questions at the top, and import again.`] : [],
    dryRun ? ['Dry run: nothing was saved.'] : [],
  ];
  return parts.flatMap((lines) => lines.join('\n') || []).join('\n\n');
}

export async function importRoster(
  file: string,
  { condominium, movedIn, missing, dryRun }: ImportOptions,
): Promise<void> {
  const body = { csv: await readText(file), moved_in_on: movedIn, missing, dry_run: dryRun };
  const path = `/condominiums/${encodeURIComponent(condominium)}/roster`;
  const response = await callProvider('POST', path, { body }).catch((error: unknown) => {
    throw explain(error, file, condominium);
  });
  const reply = (await response.json()) as RosterReply;
  console.log(describe(reply, dryRun));
  if (reply.held.length > 0) process.exitCode = 2;
}
