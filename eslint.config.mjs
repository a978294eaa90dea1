import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

// A directory of src/ may import from its own layer and from those after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['sync'],
  ['api', 'store'],
  ['context'],
  ['services', 'theme', 'utils'],
];
const TEST_FILES = ['**/*.test.*', 'src/testing/**', 'e2e/**'];

const SHIPPED_CODE_RESTRICTIONS = [
  { regex: '/dev/', message: 'Shipped code must not import from dev/.' },
  { regex: 'server/src/(?!domain/)', message: 'The app may import only server/src/domain/.' },
  { regex: '^date-fns$', message: 'Import date-fns/<name>; Metro bundles the whole barrel.' },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the barrel adds 2.7 MB of bytecode.',
  },
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...SHIPPED_CODE_RESTRICTIONS, ...patterns] }],
    },
  };
}

function restrictLayer(directories, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  const higherLayers = {
    regex: `^(\\.\\./)+(${higherDirectories.join('|')})/`,
    message: 'This import points to a higher layer.',
  };
  const otherScreens = {
    regex: '^\\.\\./[^.]',
    message: 'A screen directory must not import from another; move shared parts to components/.',
  };
  return restrictImports(
    directories.map(directory => `src/${directory}/**`),
    directories.includes('screens') ? [higherLayers, otherScreens] : [higherLayers],
  );
}

export default defineConfig(
  { ignores: ['server', 'android', 'ios', '**/dist', '.cache', '.expo', '**/*.generated.ts'] },
  js.configs.recommended,
  typescript.configs.strict,
  { rules: { 'no-nested-ternary': 'error', eqeqeq: 'error' } },
  {
    files: ['*.js', '.*.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**', 'dev/**', 'bench/**'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['src/**'], []),
  LAYERS.map(restrictLayer).slice(1),
);
