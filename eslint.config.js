import reactNativeConfig from '@react-native/eslint-config/flat';
import {createNodeResolver, importX} from 'eslint-plugin-import-x';
import globals from 'globals';

import {LACKED_MEMBERS, LACKED_METHODS} from './scripts/hermesGaps.js';

const APP_FOLDERS = ['navigation', 'pages', 'components', 'data', 'styles'];
const NODE_FOLDERS = ['server', 'content', 'scripts', 'bench', 'e2e'];
const ALL_FOLDERS = [
  ...APP_FOLDERS,
  ...NODE_FOLDERS,
  'logic',
  'web',
  '__tests__',
];

/** The folders that each folder may import from, besides itself. */
const MAY_IMPORT = {
  navigation: ['pages', 'components', 'data', 'styles', 'logic'],
  pages: ['components', 'data', 'styles', 'logic'],
  components: ['data', 'styles', 'logic'],
  data: ['styles', 'logic'],
  styles: ['logic'],
  server: ['content', 'logic'],
  content: ['logic'],
  logic: [],
};

const filesIn = (folders) => folders.map((name) => `${name}/**/*.{js,jsx}`);

const APP_FILES = ['index.js', 'App.jsx', ...filesIn(APP_FOLDERS)];
const BROWSER_FILES = ['web/**/*.{js,jsx}', '**/*.web.{js,jsx}'];
const NODE_TEST_FILES = filesIn(['__tests__/{logic,content,server}']);

const oneWayZones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: folder,
  from: ALL_FOLDERS.filter((other) => ![folder, ...allowed].includes(other)),
  message: `${folder}/ may import only: ${allowed.join(', ') || 'itself'}.`,
}));

const resolving = (extensions) => ({
  'import-x/resolver-next': [
    createNodeResolver({
      extensions,
      conditionNames: ['import', 'require', 'node', 'default'],
    }),
  ],
});

const NOT_ON_HERMES = 'Hermes, the engine of the phone apps, lacks this.';
const lackedByHermes = (entries) => [
  'error',
  ...entries.map((entry) => ({...entry, message: NOT_ON_HERMES})),
];

const hermesRules = {
  'no-restricted-globals': lackedByHermes([{name: 'crypto'}]),
  'no-restricted-properties': lackedByHermes([
    ...LACKED_METHODS.map((property) => ({property})),
    ...Object.entries(LACKED_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({object, property})),
    ),
  ]),
  'no-restricted-syntax': lackedByHermes([
    {selector: 'Literal[regex.flags=/v/]'},
    {selector: '[callee.name="RegExp"][arguments.1.value=/v/]'},
  ]),
};

// The preset's parsers are for Flow and TypeScript; ESLint's own is much
// faster. Its globals are for app code only.
const presetParts = reactNativeConfig.filter(
  (part) => !part.languageOptions?.parser,
);
const phoneGlobals = presetParts.find((part) => part.plugins?.react)
  .languageOptions.globals;

export default [
  {ignores: ['android', 'ios', 'build', 'coverage', 'vendor', 'web/dist']},
  ...presetParts.map((part) => ({...part, languageOptions: {}})),
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: {parserOptions: {ecmaFeatures: {jsx: true}}},
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules'],
      ...resolving(['.js', '.jsx']),
    },
    rules: {
      // Hashes, checksums and packed verse data are bit work.
      'no-bitwise': 'off',
      'import-x/default': 'error',
      'import-x/export': 'error',
      'import-x/named': 'error',
      'import-x/namespace': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {basePath: import.meta.dirname, zones: oneWayZones},
      ],
      'import-x/no-unresolved': ['error', {ignore: ['^virtual:']}],
    },
  },
  {
    files: [
      ...filesIn([...NODE_FOLDERS, '__tests__']),
      '**/*.{config,setup}.js',
    ],
    languageOptions: {globals: globals.nodeBuiltin},
  },
  {
    files: ['**/*.cjs'],
    languageOptions: {globals: globals.node},
  },
  {
    // Node guesses no extensions.
    files: [...filesIn([...NODE_FOLDERS, 'logic']), ...NODE_TEST_FILES],
    rules: {'import-x/extensions': ['error', 'ignorePackages']},
  },
  {
    files: ['__tests__/**/*.{js,jsx,cjs}', 'jest.setup.*'],
    ignores: NODE_TEST_FILES,
    languageOptions: {globals: {...globals.node, ...globals.jest}},
  },
  {
    files: APP_FILES,
    languageOptions: {
      globals: {...phoneGlobals, ...globals['shared-node-browser']},
    },
    rules: {'import-x/no-nodejs-modules': 'error'},
  },
  {
    files: filesIn(['logic']),
    languageOptions: {globals: globals['shared-node-browser']},
    rules: {
      'import-x/no-nodejs-modules': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@[^/]+/)?(react|expo)|^@react-',
              message: 'logic/ runs on the server too.',
            },
          ],
        },
      ],
    },
  },
  {
    files: [...APP_FILES, ...filesIn(['logic'])],
    ignores: BROWSER_FILES,
    rules: hermesRules,
  },
  {
    files: BROWSER_FILES,
    languageOptions: {globals: {...globals.browser, __DEV__: 'readonly'}},
    settings: resolving(['.web.js', '.web.jsx', '.js', '.jsx']),
  },
  {
    // These hand functions to page.evaluate, which runs them in the browser.
    files: filesIn(['e2e', 'bench']),
    languageOptions: {globals: globals.browser},
  },
];
