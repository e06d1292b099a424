// Compiles whatever needs no Babel, which would take minutes over the libraries on a cold cache.
const { transformSync } = require('esbuild');
const { extname } = require('node:path');

const loaders = { '.ts': 'ts', '.tsx': 'tsx' };
const isReady = (source) => /\bexports\b/.test(source) && !/^\s*(import|export)\b|EXPO_OS/m.test(source);

exports.process = (source, file, { transformerConfig: { platform } }) => {
  if (isReady(source)) return { code: source };
  const { code } = transformSync(source, {
    loader: loaders[extname(file)] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    supported: { 'dynamic-import': false },
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
  return { code };
};
