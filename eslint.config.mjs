import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  '**/test/**/*.{ts,tsx}',
  'apps/mobile/{e2e,bench}/**/*.{ts,tsx}',
];

const HERMES_MESSAGE = 'Hermes does not implement it, although Node does.';
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted', message: HERMES_MESSAGE },
  { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
  { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
  ...['Segmenter', 'PluralRules', 'ListFormat'].map(property => ({
    object: 'Intl',
    property,
    message: HERMES_MESSAGE,
  })),
  { object: 'AbortSignal', message: HERMES_MESSAGE },
];
const IMPURE_PROPERTIES = [
  { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
  { object: 'performance', property: 'now', message: 'Take the time as a parameter.' },
  { object: 'Math', property: 'random', message: 'Take getRandomNumber as a parameter.' },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/build', '**/test-results', 'apps/mobile/{android,ios,vendor}']),
  js.configs.recommended,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    name: 'source',
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    name: 'tests',
    files: TEST_FILES,
    extends: [typescript.configs.recommended],
    plugins: { jest },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
      'jest/valid-expect': 'error',
    },
  },
  {
    files: ['apps/server/**', 'packages/**'],
    settings: { jest: { globalPackage: 'vitest' } },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    name: 'code that runs on Hermes',
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'packages/contract/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'crypto'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value="web"]', message: 'Browser code belongs in dev/.' },
      ],
    },
  },
  {
    name: 'pure domain',
    files: ['apps/mobile/src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES, ...IMPURE_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Take the time as a parameter.',
        },
      ],
    },
  },
  {
    name: 'screens use the component kit',
    files: ['apps/mobile/src/{screens,containers}/**/*.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput'],
          message: 'Use Text or TextField from components/.',
        },
      ],
    },
  },
);
