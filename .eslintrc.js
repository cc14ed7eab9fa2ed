const DEV_AND_TEST_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/bench/**', '**/scripts/**', 'node:*'],
  message: 'Release code must not import development or Node modules.',
};

const LUCIDE_ROOT_IMPORT = {
  name: 'lucide-react-native',
  message:
    'Import lucide-react-native/icons/<name>: the root bundles every icon.',
  allowTypeImports: true,
};

const HERMES_MESSAGE = 'Node provides this API, but Hermes does not.';

const HERMES_MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'localStorage',
  'process',
  'structuredClone',
  'TextDecoder',
  'window',
].map(name => ({ name, message: HERMES_MESSAGE }));

const HERMES_MISSING_PROPERTIES = [
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'DurationFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { property: 'isWellFormed' },
  { property: 'toSorted' },
  { property: 'toWellFormed' },
].map(entry => ({ ...entry, message: HERMES_MESSAGE }));

const CLOCK_AND_ZONE_READS = [
  {
    selector:
      "CallExpression[callee.object.name='Date'][callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0], CallExpression[callee.name='dayjs'][arguments.length=0]",
    message: 'Take the time as an argument or read it from the Clock service.',
  },
  {
    selector:
      'MemberExpression[property.name=/^(getTimezoneOffset|toLocaleDateString|toLocaleTimeString|[gs]et(FullYear|Month|Date|Day|Hours|Minutes))$/]',
    message:
      'Hermes caches the local zone. Convert through a TimeZone instead.',
  },
];

const restrictImports = (...patterns) => [
  'error',
  {
    paths: [LUCIDE_ROOT_IMPORT],
    patterns: [DEV_AND_TEST_IMPORTS, ...patterns],
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android', 'ios', 'dist', 'test-results', '!.eslintrc.js'],
  rules: {
    'max-lines': ['error', { max: 300 }],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
    },
    {
      files: ['App.tsx', 'src/**/*.ts', 'src/**/*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-restricted-imports': restrictImports(),
        'no-console': 'error',
        'no-restricted-globals': ['error', ...HERMES_MISSING_GLOBALS],
        'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
        'no-restricted-syntax': ['error', ...CLOCK_AND_ZONE_READS],
      },
    },
    {
      files: ['src/domain/**/*.ts'],
      rules: {
        '@typescript-eslint/no-restricted-imports': restrictImports({
          group: [
            'react',
            'react-*',
            '@react-*',
            '@reduxjs/*',
            '**/db/**',
            '**/hooks/**',
            '**/i18n/**',
            '**/redux/**',
            '**/services/**',
          ],
          message: 'Domain rules are pure: no React, storage or services.',
        }),
      },
    },
  ],
};
