const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The directories that each production directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['hooks', 'components', 'context', 'domain', 'content', 'services', 'constants'],
  hooks: ['context', 'database', 'domain', 'content', 'services', 'constants'],
  components: ['context', 'constants'],
  context: ['services', 'constants'],
  database: ['domain', 'content'],
  domain: [],
  content: [],
  services: [],
  constants: [],
  types: [],
  utils: [],
};
const BASE_DIRECTORIES = ['types', 'utils'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'scripts'];
const FEATURES = [
  'achievements',
  'annotations',
  'backup',
  'cards',
  'collections',
  'home',
  'library',
  'quiz',
  'quotes',
  'reader',
  'reports',
  'settings',
  'timeline',
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
  target: `./${directory}`,
  from: [...Object.keys(ALLOWED_IMPORTS), ...TOOLING_DIRECTORIES]
    .filter((other) => ![directory, ...allowed, ...BASE_DIRECTORIES].includes(other))
    .map((other) => `./${other}`),
  message: 'See the import direction in docs/architecture.md.',
}));

const featureZones = FEATURES.map((feature) => ({
  target: `./app/${feature}`,
  from: './app',
  except: [`./${feature}`],
  message: 'A feature imports nothing else from app/. Move shared code to components/ or hooks/.',
}));

const entryZone = { target: './index.ts', from: TOOLING_DIRECTORIES.map((name) => `./${name}`) };

const HERMES_MESSAGE = 'Hermes does not implement this, so it passes on Node and crashes a phone.';
const BUNDLE_MESSAGE = 'Import by subpath: the barrel file bundles the whole package.';

module.exports = defineConfig([
  expoConfig,
  { ignores: ['**/dist/**', '**/.expo/**', 'test-results/**'] },
  {
    files: ['**/*.config.js', 'plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // The compiler reports unresolved names; these rules reparse every imported package to do so.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', `{${Object.keys(ALLOWED_IMPORTS).join(',')}}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, entryZone] },
      ],
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-imports': [
        'error',
        ...[
          'date-fns',
          'date-fns/locale',
          '@expo/vector-icons',
          '@expo-google-fonts/mukta-malar',
        ].map((name) => ({ name, message: BUNDLE_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        {
          selector: "NewExpression[callee.name='RegExp'][arguments.1.value=/v/]",
          message: HERMES_MESSAGE,
        },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Browser-only code belongs in a stand-in that dev/index.ts passes in.',
        },
      ],
    },
  },
]);
