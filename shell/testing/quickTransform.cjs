// Compiles libraries that hold no Flow. Babel would take minutes over them on a cold cache.
const { transformSync } = require('esbuild');
const { extname } = require('node:path');

const loaders = { '.ts': 'ts', '.tsx': 'tsx' };

exports.process = (source, file, { transformerConfig: { platform } }) =>
  transformSync(source, {
    loader: loaders[extname(file)] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
