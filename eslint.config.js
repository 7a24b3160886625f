import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

// Lowest first. A module may import from its own floor and those below.
const moduleFloors = [
  ['health', 'accounts', 'venues', 'photos', 'inbox'],
  ['menus', 'posts', 'favourites', 'loyalty', 'team', 'tills'],
  ['payments'],
  ['bookings', 'preorders', 'bills'],
  ['checkout', 'visitors', 'reviews', 'management', 'reports', 'erasure'],
];
const moduleFolder = (name) => `server/src/modules/${name}`;

const importDirections = [
  { target: 'core', from: ['server', 'mobile'] },
  { target: 'server', from: 'mobile' },
  { target: 'mobile', from: 'server' },
  { target: ['core', 'server', 'mobile'], from: ['dev', 'test', 'bench'] },
  { target: 'mobile/src', from: 'mobile/app' },
  ...moduleFloors.slice(0, -1).map((floor, level) => ({
    target: floor.map(moduleFolder),
    from: moduleFloors
      .slice(level + 1)
      .flat()
      .map(moduleFolder),
  })),
];

const tests = ['**/*.test.{ts,tsx}', 'test/**', 'mobile/test/**'];

// eslint-plugin-import serialises all globals for each import that it follows, which is slow.
// Only JavaScript files need the browser's globals; the compiler checks TypeScript.
function limitBrowserGlobalsToJavaScript(config) {
  const hasBrowserGlobals = 'document' in (config.languageOptions?.globals ?? {});
  return hasBrowserGlobals ? { ...config, files: ['**/*.js'] } : config;
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/ios', '**/android', '**/test-results']),
  expo.map(limitBrowserGlobalsToJavaScript),
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      // The compiler checks these, and far more quickly.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importDirections },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescript.configs.strict.map((config) => config.rules), {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    }),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // A forgotten await on the server would let a transaction commit half done.
    files: ['server/src/**/*.ts'],
    ignores: tests,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
    },
  },
  // Playwright reads a fixture's needs from its first parameter, which may be `{}`.
  {
    files: tests,
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  prettier,
);
