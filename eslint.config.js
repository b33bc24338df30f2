const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.*', 'tests/**'];
const UI_LAYERS = ['./app', './components', './hooks', './context'];

const DEVICE_MODULES = [
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-print',
  'expo-sharing',
  'expo-splash-screen',
  'expo-sqlite',
  'react-native-blob-util',
  'react-native-pdf',
];

const DEVICE_IMPORTS = DEVICE_MODULES.map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Use an interface from services/.',
}));

const QUERY_IMPORTS = {
  group: ['**/database/*', '!**/database/connection', '**/hooks/useDatabaseQuery', 'drizzle-orm'],
  allowTypeImports: true,
  message: "Query in the feature's hook.",
};

const NON_HERMES_PROPERTIES = [
  ...['toSorted', 'throwIfAborted', 'formatRange', 'formatToParts'].map((property) => ({
    property,
  })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...[
    'DisplayNames',
    'RelativeTimeFormat',
    'ListFormat',
    'Locale',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
];

const ITERATOR_HELPER_SELECTOR =
  'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]' +
  '[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]';

const IMPORT_ZONES = [
  {
    target: './domain',
    from: [...UI_LAYERS, './operations', './database', './services', './utils', './locales'],
  },
  { target: './database', from: [...UI_LAYERS, './operations', './services'] },
  { target: './services', from: [...UI_LAYERS, './operations', './database'] },
  { target: './operations', from: UI_LAYERS },
  { target: './hooks', from: ['./app', './components'] },
  { target: ['./components', './context'], from: './app' },
  { target: [...UI_LAYERS, './operations', './utils'], from: './services/device' },
  { target: './', from: ['./dev', './tests'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'database/migrations/'] },
  expoConfig,
  {
    rules: {
      // TypeScript reports the same faults without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'no-nested-ternary': 'error',
      // A string or 0 outside Text crashes on a phone.
      'react/jsx-no-leaked-render': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // An async function without await turns a throw into the rejection that its interface promises.
    files: ['dev/**', 'services/device/**', ...TEST_FILES],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    name: 'production code',
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['dev/**', '*.config.ts', 'constants/tokens.ts', ...TEST_FILES],
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-properties': [
        'error',
        ...NON_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: 'Hermes lacks this API.' })),
      ],
      'no-restricted-globals': ['error', 'crypto', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: 'Hermes lacks iterator helpers.' },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use constants/tokens.ts.',
        },
      ],
    },
  },
  {
    name: 'device-independent code',
    files: ['{app,components,context,database,domain,hooks,operations,utils}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'crypto',
        '__DEV__',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: DEVICE_IMPORTS }],
    },
  },
  {
    name: 'screens and components',
    files: ['{app,components}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: DEVICE_IMPORTS, patterns: [QUERY_IMPORTS] },
      ],
    },
  },
  {
    name: 'feature components',
    files: ['{app,components}/**/*.tsx'],
    ignores: ['components/common/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Button', 'Switch', 'Alert', 'Modal', 'Linking'],
          message: 'Use components/common/ or a service.',
        },
      ],
    },
  },
]);
