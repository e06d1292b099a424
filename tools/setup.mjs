// Installs the workspace and builds dist/. With --install-only, builds nothing. Runs on Node 20.
import { allBuilds, setUp } from './steps.mjs';

// npm runs `prepare` to pack or to install from git. pnpm runs it after every install, the one below included.
if (process.argv.includes('--prepare') && process.env.npm_config_user_agent?.startsWith('pnpm'))
  process.exit(0);

await setUp(process.argv.includes('--install-only') ? [] : allBuilds);
