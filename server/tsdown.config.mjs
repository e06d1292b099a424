// eslint-disable-next-line layout/stay-inside -- the root manifest names what the bundle leaves out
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
  // The PDF's fonts, where the root manifest's `#inter` points.
  copy: ['400Regular', '600SemiBold'].map((weight) => ({
    from: `node_modules/@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
    to: `../dist/server/fonts/${weight}`,
  })),
  // V8 keeps the source in memory, at twice the size if any of it is not Latin-1. Names and lines stay, for stack traces.
  minify: { compress: false, mangle: false, codegen: { removeWhitespace: false, asciiOnly: true } },
  outputOptions: { comments: { legal: true, annotation: false, jsdoc: false } },
  logLevel: 'warn',
};
