import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const APP_FILES = ['mobile/**/*.{js,ts,tsx}', 'dev/app/**/*.{ts,tsx}', 'dev/*.cjs'];
const TEST_FILES = ['test/**', '*/test/**'];

/** Matches a workspace by its package name or by a relative path into it. */
const matchWorkspaces = (...names) => `^(@shiftlark/|(\\.\\./)+)(${names.join('|')})(/|$)`;
/** Matches a relative import of sibling layers under the same `src`. */
const matchLayers = (...names) => `^(\\.\\./)+(${names.join('|')})(/|$)`;

const TOOLING = matchWorkspaces('dev', 'test', 'journeys', 'bench');
const OUTSIDE_SERVER = [TOOLING, matchWorkspaces('mobile')];
const OUTSIDE_MOBILE = [TOOLING, matchWorkspaces('server')];
const SQL_LIBRARIES = '^(drizzle-orm|pg)(/|$)';

function forbidImports(files, expressions) {
  const patterns = expressions.map((regex) => ({
    regex,
    message: 'Imports run in one direction: see docs/architecture.md.',
  }));
  return { files: [files], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.data', '**/test-results', '**/playwright-report']),
  js.configs.recommended,
  { files: APP_FILES, extends: [expoConfig] },
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // RTK Query spells "no argument" as `void`.
      '@typescript-eslint/no-invalid-void-type': 'off',
      // TypeScript checks these, and the import plugin parses every dependency to repeat it.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // A promise that is not awaited escapes its transaction.
    files: ['server/src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    // Metro and Jest load their configuration as CommonJS.
    files: ['*/metro.config.*', 'test/native/*.cjs'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  forbidImports('domain/src/**', [TOOLING, matchWorkspaces('server', 'mobile'), '^(node:|react)']),

  forbidImports('server/src/**', OUTSIDE_SERVER),
  forbidImports('server/src/{routes,jobs}/**', [
    ...OUTSIDE_SERVER,
    SQL_LIBRARIES,
    matchLayers('db'),
  ]),
  forbidImports('server/src/services/**', [
    ...OUTSIDE_SERVER,
    SQL_LIBRARIES,
    matchLayers('routes', 'jobs'),
  ]),
  forbidImports('server/src/{core,db,gateways,formats}/**', [
    ...OUTSIDE_SERVER,
    matchLayers('routes', 'jobs', 'services'),
  ]),

  forbidImports('mobile/{index.ts,src/**}', OUTSIDE_MOBILE),
  forbidImports('mobile/src/{components,hooks}/**', [...OUTSIDE_MOBILE, matchLayers('screens')]),
  forbidImports('mobile/src/{api,store}/**', [
    ...OUTSIDE_MOBILE,
    matchLayers('screens', 'components', 'hooks'),
  ]),
  forbidImports('mobile/src/{services,theme,i18n}/**', [
    ...OUTSIDE_MOBILE,
    matchLayers('screens', 'components', 'hooks', 'navigation', 'api', 'store'),
  ]),
);
