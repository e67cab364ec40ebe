import js from '@eslint/js';
import reactNativeConfig from '@react-native/eslint-config/flat';
import importPlugin, {createNodeResolver} from 'eslint-plugin-import-x';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}', 'mobile/test/**', 'server/test/**'];
const REACT_FILES = ['mobile/**/*.{js,jsx}', 'dev/{fakes,preview}/**/*.{js,jsx}'];

/** Returns a zone in which files under `target` may import nothing from `sources`. */
function forbidImports(target, sources, except) {
  return {target, from: sources, ...(except && {except})};
}

const toMobilePaths = names => names.map(name => `mobile/src/${name}`);
const toServerPaths = names => names.map(name => `server/src/${name}`);

const IMPORT_BOUNDARIES = [
  forbidImports(['domain', 'mobile', 'server'], ['dev', 'e2e', 'bench']),
  forbidImports('domain', ['mobile', 'server']),
  forbidImports('mobile', ['server']),
  forbidImports('server', ['mobile']),
  forbidImports('mobile/src/!(native)/**', ['mobile/src/native']),
  forbidImports(toMobilePaths(['features', 'navigation']), ['mobile/src/app']),
  forbidImports('mobile/src/features', 'mobile/src/navigation', ['./routeNames.js']),
  forbidImports(
    toMobilePaths(['sync', 'realtime']),
    toMobilePaths(['app', 'navigation', 'features', 'design-system']),
  ),
  forbidImports(
    toMobilePaths(['api', 'utils', 'adapters']),
    toMobilePaths(['app', 'navigation', 'features', 'sync', 'design-system']),
  ),
  forbidImports('mobile/src/design-system', [
    'domain',
    ...toMobilePaths(['app', 'navigation', 'features', 'sync', 'api']),
  ]),
  forbidImports('server/src/controllers', toServerPaths(['routes'])),
  forbidImports('server/src/services', toServerPaths(['routes', 'controllers', 'middleware'])),
  forbidImports(
    'server/src/models',
    toServerPaths(['routes', 'controllers', 'middleware', 'services']),
  ),
];

const HERMES_MESSAGE = 'Hermes does not provide this on every supported platform.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder', 'crypto', 'document', 'window', 'localStorage'].map(
      name => ({name, message: HERMES_MESSAGE}),
    ),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'groupBy', 'formatToParts'].map(property => ({
      property,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
      message: HERMES_MESSAGE,
    },
    {selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: HERMES_MESSAGE},
  ],
};

export default [
  {ignores: ['.cache', 'screenshots', 'mobile/android', 'mobile/ios', 'mobile/vendor']},
  js.configs.recommended,
  // The preset's own entries for Flow and TypeScript do not apply to plain JavaScript.
  ...reactNativeConfig
    .filter(config => !config.files)
    .map(config => ({...config, files: REACT_FILES})),
  {
    files: ['**/*.{js,jsx}'],
    languageOptions: {ecmaVersion: 'latest', parserOptions: {ecmaFeatures: {jsx: true}}},
    plugins: {'import-x': importPlugin},
    settings: {
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({extensions: ['.js', '.jsx', '.json']})],
    },
    rules: {
      curly: 'off',
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
      'prefer-const': 'error',
      'import-x/named': 'error',
      'import-x/no-unresolved': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': ['error', {zones: IMPORT_BOUNDARIES}],
    },
  },
  {
    files: ['*.js', '{server,dev,e2e,bench,.ci}/**', 'mobile/*.config.js', ...TEST_FILES],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['dev/{fakes,preview}/**', 'e2e/**', 'bench/**'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: REACT_FILES,
    rules: {
      'react/react-in-jsx-scope': 'off',
      'react/jsx-no-leaked-render': ['error', {validStrategies: ['ternary']}],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {files: ['mobile/src/**', 'domain/src/**'], ignores: TEST_FILES, rules: HERMES_RULES},
  {
    files: ['mobile/**/*.test.{js,jsx}', 'mobile/test/**'],
    languageOptions: {globals: globals.jest},
  },
  {files: TEST_FILES, rules: {'import-x/no-restricted-paths': 'off'}},
];
