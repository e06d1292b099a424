import manifest from '../package.json' with { type: 'json' };

export default {
  entry: 'cli/main.ts',
  outDir: '../dist/server',
  platform: 'node',
  target: 'node24',
  // The root's dependencies read files of their own, so they are installed; everything else is bundled.
  deps: {
    neverBundle: Object.keys(manifest.dependencies).map((name) => new RegExp(`^${name}(/|$)`)),
    alwaysBundle: (name) =>
      !Object.keys(manifest.dependencies).some((kept) => `${name}/`.startsWith(`${kept}/`)),
    onlyBundle: false,
  },
  logLevel: 'warn',
};
