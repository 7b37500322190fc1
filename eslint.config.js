import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const forbidImports = (message, group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'data', 'mobile/{android,ios}', 'test-results']),
  typescript.configs.recommended,
  {
    files: ['mobile/src/**'],
    extends: [
      expo.map(({ plugins = {}, ...config }) => ({
        ...config,
        plugins: withoutTypescript(plugins),
      })),
    ],
    // tsc checks imports, and knows the .web.ts twins.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['packages/core/src/**', 'backend/src/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    // Metro, Babel and jest load these with require.
    files: ['mobile/*.js', 'mobile/tests/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['packages/core/src/**'],
    rules: forbidImports('Core is pure, and depends on no other part.', [
      'node:*',
      '**/backend/**',
      '**/mobile/**',
      '@doorplate/*',
    ]),
  },
  {
    files: ['backend/**'],
    rules: forbidImports('The backend shares code with the app only through core.', [
      '**/mobile/**',
      '@doorplate/mobile',
    ]),
  },
  {
    files: ['mobile/**'],
    rules: forbidImports('The app shares code with the backend only through core.', [
      '**/backend/**',
      '@doorplate/backend',
    ]),
  },
);

// ESLint refuses a plugin that two configs define.
function withoutTypescript({ '@typescript-eslint': _, ...plugins }) {
  return plugins;
}
