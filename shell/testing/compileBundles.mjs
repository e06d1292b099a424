// Has Hermes compile the exported bundles, to find syntax that it lacks. Optimising would take six times as long.
import { execFileSync } from 'node:child_process';
import { globSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const fromReactNative = createRequire(createRequire(import.meta.url).resolve('react-native/package.json'));
const system = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform];
const hermesc = join(
  dirname(fromReactNative.resolve('hermes-compiler/package.json')),
  'hermesc',
  system,
  'hermesc',
);

for (const platform of ['android', 'ios']) {
  const [bundle] = globSync(`../dist/native/_expo/static/js/${platform}/*.js`);
  execFileSync(hermesc, ['-w', '-O0', '-emit-binary', '-out', `${bundle}.hbc`, bundle], { stdio: 'inherit' });
}
