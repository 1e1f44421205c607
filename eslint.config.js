const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only itself and the layers after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'stores', 'services', 'domain'];
const SHARED_UI_DIRECTORIES = ['styles', 'types'];
const TOOLING_DIRECTORIES = ['dev', 'e2e', 'scripts', 'tests'];
const APP_DIRECTORIES = [...LAYERS, ...SHARED_UI_DIRECTORIES];
const APP_FILES = ['index.ts', ...APP_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`)];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports run ${LAYERS.join(' → ')}.`,
  })),
  {
    target: SHARED_UI_DIRECTORIES,
    from: LAYERS.filter((layer) => layer !== 'domain'),
    message: 'styles/ and types/ import no layer but domain/.',
  },
  {
    target: ['stores', 'services', 'domain'],
    from: SHARED_UI_DIRECTORIES,
    message: 'Only UI layers import styles/ and types/.',
  },
  {
    target: ['index.ts', ...APP_DIRECTORIES],
    from: TOOLING_DIRECTORIES,
    message: 'App code must not import development tooling.',
  },
];

const ICON_INDEX_IMPORT = {
  regex: '^@expo/vector-icons$',
  message: 'Import the icon family by path; the index bundles every font.',
};
const DAYJS_IMPORT = { regex: '^dayjs(/|$)', message: 'Only domain/time imports dayjs.' };
const FRAMEWORK_IMPORT = {
  regex: '^@?(react|expo)([-/]|$)',
  message: 'domain/ imports no React, React Native or Expo.',
};

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator', property: 'from' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

// Matches `map.values().filter(...)` but not `Object.values(record).filter(...)`.
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
  ' > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]';

const LOCAL_DATE_GETTERS = [
  'getFullYear',
  'getMonth',
  'getDate',
  'getDay',
  'getHours',
  'getMinutes',
  'getSeconds',
  'getTimezoneOffset',
].map((property) => ({
  property,
  message: 'Hermes caches the local offset of Date. Use domain/time with an explicit zone.',
}));

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES, ...LOCAL_DATE_GETTERS],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
  {
    // The generator's packages are installed separately; its own type check resolves them.
    files: ['scripts/map-tiles/**'],
    rules: { 'import/no-unresolved': 'off' },
  },
  {
    files: ['assets/map/index.ts'],
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.tiles$'] }] },
  },
  restrictImports(APP_FILES, [ICON_INDEX_IMPORT, DAYJS_IMPORT]),
  restrictImports(['domain/**'], [FRAMEWORK_IMPORT, DAYJS_IMPORT]),
  restrictImports(['domain/time/**'], [FRAMEWORK_IMPORT]),
]);
