import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';
import { hermesRules } from './hermes.mjs';

/** Each package, and the packages of ours that it may import. */
const layers = {
  shell: ['features', 'forms', 'ui', 'navigation', 'client', 'state', 'device', 'theme', 'i18n', 'rules'],
  features: ['forms', 'ui', 'navigation', 'client', 'state', 'device', 'theme', 'i18n', 'rules'],
  forms: ['ui', 'navigation', 'client', 'state', 'device', 'theme', 'i18n', 'rules'],
  ui: ['navigation', 'theme', 'i18n', 'device', 'rules'],
  navigation: ['device', 'rules'],
  client: ['state', 'device', 'rules'],
  state: ['device', 'rules'],
  device: [],
  theme: [],
  i18n: ['rules'],
  rules: [],
  server: ['rules'],
};

/** A relative import stays inside its package, and inside its feature in the app's `features/`. */
const stayInside = {
  create(context) {
    const homeOf = (path) => {
      const [top, folder] = path.slice(root.length).split('/');
      return top === 'features' && !folder.includes('.') ? `${top}/${folder}` : top;
    };
    const file = new URL(`file:///${context.filename.replaceAll('\\', '/').replace(/^\//, '')}`);
    const home = homeOf(file.href);
    const check = ({ source }) => {
      if (!source?.value?.startsWith?.('.')) return;
      if (!`${new URL(source.value, file).href}/`.startsWith(`${root}${home}/`))
        context.report({ node: source, message: `A relative import may not leave ${home}/.` });
    };
    return {
      ImportDeclaration: check,
      ImportExpression: check,
      ExportNamedDeclaration: check,
      ExportAllDeclaration: check,
    };
  },
};
const root = new URL('..', import.meta.url).href;

export default [
  { ignores: ['**/dist/', '**/.expo/', 'client/generated/', '**/test-results/'] },
  ...expo,
  ...typescript.configs.recommended.map(({ rules }) => ({ files: ['**/*.{ts,tsx}'], rules: rules ?? {} })),
  {
    settings: { react: { version: '19.3' } },
    rules: {
      // The compiler and the bundlers check these, many times faster.
      'import/no-unresolved': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // Without `disableScc` the rule first maps every library's imports, which takes minutes.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  { files: ['**/*.mjs'], languageOptions: { ecmaVersion: 'latest' } },
  {
    files: Object.keys(layers).flatMap((name) => (name === 'server' ? [] : `${name}/**/*.{ts,tsx}`)),
    ignores: ['**/*.test.*', '**/*.web.*', 'shell/{testing,plugins}/**'],
    rules: {
      ...hermesRules,
      'no-restricted-properties': [
        ...hermesRules['no-restricted-properties'],
        {
          object: 'router',
          property: 'push',
          message: 'Use navigate, which opens a screen once on a double tap.',
        },
      ],
    },
  },
  // Nothing imports a test, so none can be part of a cycle.
  { files: ['**/*.test.*'], rules: { 'import/no-cycle': 'off' } },
  { files: ['e2e/harness/**'], rules: { 'no-empty-pattern': 'off' } },
  ...Object.entries(layers).map(([name, allowed]) => ({
    files: [`${name}/**`],
    // The phone tests' set-up starts the real server and reaches into the app's memory.
    ignores: ['shell/testing/**'],
    plugins: { layout: { rules: { 'stay-inside': stayInside } } },
    rules: {
      'layout/stay-inside': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^@concierge/(?!(${allowed.join('|')})(/|$))`,
              message: `${name}/ may import ${allowed.join(', ') || 'none of our packages'}.`,
            },
          ],
        },
      ],
    },
  })),
];
