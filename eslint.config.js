import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { noImportCircles } from './eslint-import-circles.js';
import { backendLayers } from './eslint-layers.js';
import { noUntypedFloatingPromises } from './eslint-untyped-promises.js';

const EXPO_PUSH_SERVICE = '/^(getExpoPushTokenAsync|setAutoServerRegistrationEnabledAsync)$/';

/** Catches a dropped `await` in these files, with the types of this TypeScript project. */
const everyPromiseAwaited = (files, project) => ({
  files,
  languageOptions: {
    parser: typescript.parser,
    parserOptions: { project, tsconfigRootDir: import.meta.dirname },
  },
  plugins: {
    typed: typescript.plugin,
    untyped: { rules: { 'no-floating-promises': noUntypedFloatingPromises } },
  },
  rules: { 'typed/no-floating-promises': 'error', 'untyped/no-floating-promises': 'error' },
});

export default defineConfig(
  globalIgnores(['**/dist/', 'app/ios/', 'app/android/', '**/.expo/', 'data/']),
  {
    ignores: ['app/**'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{backend,contract,program,stand-in}/src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { local: { rules: { 'no-import-circles': noImportCircles } } },
    rules: {
      'local/no-import-circles': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  backendLayers,
  { files: ['stand-in/page/**', 'test/browser/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['app/**/*.{js,mjs,cjs,ts,tsx}'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'app/tsconfig.json' } } },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Identifier[name=${EXPO_PUSH_SERVICE}]`,
          message: "This contacts Expo's push service, which the app does not use.",
        },
      ],
    },
  },
  { files: ['app/**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['app/test/**', 'app/scripts/**', 'app/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  everyPromiseAwaited(
    ['{test,backend/test,bench,chaos,scripts}/**/*.{js,ts}'],
    'tsconfig.lint.json',
  ),
  everyPromiseAwaited(
    ['app/*.{ts,tsx}', 'app/{src,test}/**/*.{js,ts,tsx}'],
    'app/tsconfig.lint.json',
  ),
  // These use none of the helpers whose names the rule goes by.
  { files: ['backend/test/**'], rules: { 'untyped/no-floating-promises': 'off' } },
);
