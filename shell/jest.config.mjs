import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

/** Matches the files of these packages, and not of the packages that they depend on. */
const inPackages = (...names) => `/node_modules/(${names.join('|')})/(?!.*node_modules)`;

/** Flow, `jest.mock` calls and worklets need Babel. */
const needsBabel = inPackages('react-native', '@react-native', '@react-native-picker', 'jest-expo');

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['shell', 'features', 'ui', 'client', 'state', 'device', 'i18n'].map(
    (name) => `<rootDir>/../${name}`,
  ),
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
  // Many of the libraries ship ES modules only, so all are compiled but these, which are large and need no help.
  transformIgnorePatterns: [
    inPackages(
      '@babel',
      '@react-native/babel-preset',
      'axios',
      'react',
      'react-reconciler',
      'libphonenumber-js',
      'zod',
      'lodash',
    ),
  ],
  transform: {
    [`^(?!.*${needsBabel}).*/node_modules/.*\\.[cm]?[jt]sx?$`]: [
      '<rootDir>/testing/quickTransform.cjs',
      { platform },
    ],
  },
});

export default { projects: [project('ios'), project('android')], maxWorkers: 2, testTimeout: 120_000 };
