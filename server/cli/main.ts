import { program } from 'commander';
import { StartupError } from '../startupError.ts';

program.name('concierge').description('The Condominium Concierge server');

// Each command loads its own code, so that help and mistakes answer at once.
program
  .command('demo')
  .description('run the server and the web app on a sample condominium, in memory')
  .action(async () => (await import('./demo.ts')).demo());

program
  .command('serve')
  .description('run the server, set up by the environment')
  .action(async () => (await import('./serve.ts')).serve());

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
