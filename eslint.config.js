const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A feature may import only features listed before it, which rules out cycles between features.
const FEATURE_DEPENDENCIES = {
  photos: [],
  profiles: ['photos'],
  doses: ['profiles'],
  reminders: ['profiles', 'doses'],
  cabinet: ['photos', 'profiles', 'doses', 'reminders'],
  health: ['profiles'],
  stats: ['profiles', 'doses'],
  importExport: ['profiles', 'doses'],
  report: ['profiles', 'health', 'stats'],
  settings: ['photos', 'profiles', 'reminders', 'importExport'],
  today: ['profiles', 'doses', 'reminders', 'cabinet', 'health', 'importExport'],
  startup: ['photos', 'profiles'],
};

const LAYER_DEPENDENCIES = {
  domain: [],
  styles: [],
  db: ['domain'],
  contexts: ['domain', 'styles', 'hooks'],
  hooks: ['domain', 'contexts'],
  components: ['domain', 'styles', 'contexts', 'hooks'],
  native: ['domain', 'styles', 'contexts', 'hooks', 'components'],
  store: ['domain', 'db', 'features'],
  features: ['domain', 'db', 'store', 'styles', 'contexts', 'hooks', 'components'],
  navigation: ['store', 'styles', 'contexts', 'hooks', 'components', 'features'],
};

const OVERSIZED_IMPORTS = [
  { name: 'zod', message: 'Import zod/v3. The index adds every locale to the bundle.' },
  { name: '@expo/vector-icons', message: 'Use Icon. The index adds 19 fonts to the bundle.' },
  { name: '@expo-google-fonts/inter', message: 'Import one weight by path.' },
];

function createImportZones(parentDirectory, dependencies) {
  return Object.entries(dependencies).map(([name, allowedNames]) => ({
    target: `${parentDirectory}/${name}`,
    from: parentDirectory,
    except: [name, ...allowedNames].map((allowedName) => `./${allowedName}`),
  }));
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'playwright-report/'] },
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-console': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...createImportZones('./src', LAYER_DEPENDENCIES),
            ...createImportZones('./src/features', FEATURE_DEPENDENCIES),
            { target: './src/App.js', from: './src/native' },
            { target: ['./src', './index.js'], from: ['./dev', './test', './bench', './e2e'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-imports': ['error', { paths: OVERSIZED_IMPORTS }],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
        ].map((restriction) => ({ ...restriction, message: 'Hermes does not guarantee it.' })),
      ],
    },
  },
  {
    files: ['src/domain/**/*.js', 'src/db/**/*.js', 'src/**/*.commands.js'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: OVERSIZED_IMPORTS,
          patterns: [
            {
              regex: '^@?(react|expo|redux|notifee)',
              message: 'This layer imports no React, Redux or native code.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/__tests__/**', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', 'bench/**', 'e2e/**', 'plugins/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
]);
