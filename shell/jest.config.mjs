import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

/** Matches the files of these packages, and not of the packages that they depend on. */
const inPackages = (...names) => `/node_modules/(${names.join('|')})/(?!.*node_modules)`;

/** Only Flow and `jest.mock` calls need Babel. */
const needsBabel = [
  inPackages('react-native', '@react-native', '@react-native-picker', 'jest-expo'),
  '/shell/testing/',
  '(?<!unit)\\.test\\.',
].join('|');

const compileFor = (platform) => ({
  [`^(?!.*(${needsBabel})).*\\.[cm]?[jt]sx?$`]: ['<rootDir>/testing/quickTransform.cjs', { platform }],
});

const rootsOf = (folders) => folders.map((name) => `<rootDir>/../${name}`);
const drawing = ['shell', 'features', 'forms', 'ui'];
const everything = [...drawing, 'navigation', 'client', 'state', 'device', 'i18n'];

const phone = (platform, folders) => ({
  preset: `jest-expo/${platform}`,
  roots: rootsOf(folders),
  testPathIgnorePatterns: ['/node_modules/', '\\.unit\\.test\\.'],
  testEnvironment: '<rootDir>/testing/environment.mjs',
  resolver: resolve('react-native-reanimated/jest/resolver.js'),
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  // No test takes snapshots, and on a cold cache two projects that load the preset's resolver at once crash Babel.
  snapshotResolver: undefined,
  // Tests lie beside their code in every package, and borrow the shell's test tools.
  modulePaths: ['<rootDir>/node_modules'],
  moduleNameMapper: {
    '^@testing/(.*)$': '<rootDir>/testing/$1',
    // There is no XHR here, so requests take axios's Node adapter.
    '^axios$': createRequire(resolve('@concierge/client')).resolve('axios'),
  },
  // Many of the libraries ship ES modules only, so all but Babel's own are compiled.
  transformIgnorePatterns: [inPackages('@babel', '@react-native/babel-preset')],
  transform: compileFor(platform),
});

/** `*.unit.test.ts` files need no phone and no server, which take seconds to start. */
const unit = {
  displayName: 'unit',
  roots: rootsOf(everything),
  testRegex: '\\.unit\\.test\\.ts$',
  transform: compileFor('ios'),
};

export default {
  // Packages with no screens behave the same under both presets, so they run as iOS only.
  projects: [phone('ios', everything), phone('android', drawing), unit],
  maxWorkers: 2,
  testTimeout: 120_000,
};
