import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const devImports = { group: ['**/dev/**'], message: 'Shipped code must not import from dev/.' };

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports, ...patterns] }] },
  };
}

export default defineConfig(
  { ignores: ['dist'] },
  js.configs.recommended,
  typescript.configs.strict,
  { rules: { 'no-nested-ternary': 'error', eqeqeq: 'error' } },
  {
    files: ['src/**'],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  restrictImports(['src/**']),
  restrictImports(['src/domain/**'], {
    regex: '^(?!\\./|big\\.js$|date-fns/)',
    message:
      'The app imports domain/, which may use only big.js, date-fns/<name> and its own files.',
  }),
  restrictImports(['src/features/**/*{q,Q}ueries.ts', 'src/features/**/*{s,S}chemas.ts'], {
    regex: '([sS]ervice|[rR]outes)\\.ts$',
    message: 'Dependencies point from routes to service to queries.',
  }),
);
