import { readFileSync } from 'node:fs';
import { Option, program } from 'commander';
import { StartupError } from '../startupError.ts';

// This file and its bundle, in `dist/server`, both sit two folders below the root.
const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));

program.name('concierge').description('The Condominium Concierge server').version(version);

// Each command loads its own code, so that help and mistakes answer at once.
program
  .command('demo')
  .description('run the server and the web app on a sample condominium, in memory')
  .action(async () => (await import('./demo.ts')).demo());

program
  .command('serve')
  .description('run the server, set up by the environment')
  .action(async () => (await import('./serve.ts')).serve());

program
  .command('import')
  .description('load units, residents and remotes into a running server; exits with 2 if a unit is held')
  .argument('<file>', 'a CSV file')
  .requiredOption('--condominium <id>', 'the condominium to load them into')
  .option('--moved-in <date>', "the move-in date of a unit's first residents, such as 31/12/2024")
  .addOption(
    new Option(
      '--missing <answer>',
      'what to do with residents and remotes that are no longer in the file',
    ).choices(['remove', 'keep']),
  )
  .option('--dry-run', 'check the file and show what would change')
  .action(async (file, options) => (await import('./importRoster.ts')).importRoster(file, options));

program
  .command('backup')
  .description("save a running server's embedded database")
  .argument('<file>', 'a new file')
  .action(async (file: string) => (await import('./backup.ts')).backup(file));

program
  .command('restore')
  .description('restore a backup into an empty data folder, or the empty PostgreSQL database at DATABASE_URL')
  .argument('<file>', 'a file that backup wrote')
  .action(async (file: string) => (await import('./restore.ts')).restore(file));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
