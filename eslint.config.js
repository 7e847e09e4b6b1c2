const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'backend/test/**', 'bench/screens/**'];

function forbidFrontendImports(target, directories) {
  return { target: `frontend/${target}`, from: directories.map((name) => `frontend/${name}`) };
}

const INTERFACE_LAYERS = ['app', 'components', 'hooks', 'context', 'styles'];
const ADAPTERS = ['services/device', 'services/firebase'];

const importZones = [
  { target: ['frontend', 'backend', 'contracts'], from: ['dev', 'e2e', 'bench'] },
  { target: 'contracts', from: ['frontend', 'backend'] },
  { target: 'frontend', from: 'backend' },
  { target: 'backend', from: 'frontend' },
  forbidFrontendImports('domain', [...INTERFACE_LAYERS, 'stores', 'services', 'content']),
  forbidFrontendImports('content', [...INTERFACE_LAYERS, 'stores', 'services']),
  forbidFrontendImports('stores', [...INTERFACE_LAYERS, ...ADAPTERS]),
  forbidFrontendImports('services', ['app', 'stores']),
  forbidFrontendImports('context', ['app', 'components', ...ADAPTERS]),
  forbidFrontendImports('hooks', ['app', ...ADAPTERS]),
  forbidFrontendImports('components', ['app', ...ADAPTERS]),
  forbidFrontendImports('app', ADAPTERS),
];

const missingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'Locale',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((api) => ({ ...api, message: 'Hermes does not implement this API.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '{frontend,dev}/{ios,android}', '**/generated']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      // tsc reports these faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{contracts,frontend,backend,dev,bench}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'dev/testing/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['{contracts,frontend}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'frontend/scripts/**'],
    rules: { 'no-restricted-properties': ['error', ...missingInHermes] },
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'frontend/services/firebase/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^@?firebase(/|$)', message: 'Only services/firebase may import the SDK.' },
          ],
        },
      ],
    },
  },
  {
    // require() defers evaluation: content loads on demand, and Jest mock factories need it.
    files: ['frontend/content/**', 'dev/index.tsx', 'dev/testing/**', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
