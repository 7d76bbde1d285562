const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

/** The directories of src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  core: [],
  i18n: ['core'],
  services: ['core'],
  data: ['services', 'core'],
  device: ['services', 'core'],
  state: ['data', 'services', 'core', 'i18n'],
  ui: ['core', 'i18n'],
  features: ['state', 'data', 'services', 'core', 'ui', 'i18n'],
};

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const SHIPPED_FILES = ['index.tsx', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];

const DIRECTION_ZONES = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `src/${directory}`,
  from: 'src',
  except: [directory, ...allowedDirectories],
  message: `src/${directory} may import only: ${[directory, ...allowedDirectories].join(', ')}.`,
}));

const DEVICE_ZONE = {
  target: ['app', 'src/App.tsx', 'dev', 'e2e', 'scripts'],
  from: 'src/device',
  message: 'Only index.tsx and tests import src/device. Use the Services interfaces.',
};

const TOOLING_ZONE = {
  target: ['index.tsx', 'app', 'src'],
  from: ['dev', 'test', 'e2e', 'scripts', 'plugins'],
  message: 'Shipped code imports no fakes, test helpers or tooling.',
};

const ROUTE_ZONE = { target: 'src', from: 'app', message: 'Routes import src, never the reverse.' };

const RESTRICTED_SYNTAX = [
  {
    selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
    message: 'Do not branch on the web platform. Hand a fake in from dev/ instead.',
  },
  {
    selector: "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
    message: 'Do not branch on the web platform. Hand a fake in from dev/ instead.',
  },
  {
    selector: 'TSAsExpression > TSAsExpression > TSUnknownKeyword',
    message: 'A cast through `unknown` disables type checking.',
  },
];

const COLOR_PATTERN = '/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black)$)/i';
const COLOR_LITERAL_SYNTAX = {
  selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
  message: 'Take colours from the theme in src/ui.',
};

const PLATFORM_PACKAGE_PATTERN =
  '^(react|expo|@expo|@react-native|@maplibre/maplibre-react-native)';

module.exports = defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', 'android/', 'ios/', 'coverage/', 'test-results/']),
  expoConfig,
  prettierConfig,
  {
    linterOptions: { noInlineConfig: true },
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(gpx|json|png|ttf|wav)$'] }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // The rule compares resolved paths, so it covers aliases and relative imports alike.
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...DIRECTION_ZONES, DEVICE_ZONE, TOOLING_ZONE, ROUTE_ZONE] },
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: { 'import/no-nodejs-modules': 'error' },
  },
  {
    files: ['src/core/**/*.ts', 'src/data/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: PLATFORM_PACKAGE_PATTERN, message: 'This code also runs in Node.' }],
        },
      ],
    },
  },
  {
    files: ['src/services/**/*.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: PLATFORM_PACKAGE_PATTERN,
              allowTypeImports: true,
              message: 'src/services holds interfaces. Implement them in src/device.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/features/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, COLOR_LITERAL_SYNTAX] },
  },
]);
