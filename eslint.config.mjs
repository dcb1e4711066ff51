import eslint from '@eslint/js';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig} from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** Directories of src/, from the top layer to the bottom one. Imports only point downwards. */
const LAYERS = [
  ['screens'],
  ['hooks', 'stores'],
  ['services'],
  ['database'],
  ['platform'],
  ['domain', 'types', 'constants'],
];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-maps',
  'react-native-nitro-*',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-vision-camera',
  'react-native-zip-archive',
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_HERMES_GLOBALS = [
  'Buffer',
  'crypto',
  'FinalizationRegistry',
  'Iterator',
  'structuredClone',
  'TextDecoder',
  'WebAssembly',
];
const MISSING_HERMES_PROPERTIES = [
  {property: 'toSorted'},
  {property: 'throwIfAborted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Uint8Array', property: 'fromBase64'},
  {
    object: 'Intl',
    allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat', 'getCanonicalLocales'],
  },
];

const toSourcePaths = directories => directories.map(directory => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));

export default defineConfig(
  {ignores: ['android', 'ios', '**/dist', 'benchmarks/build', 'coverage', 'vendor']},
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    plugins: {'import-x': importX, 'react-hooks': reactHooks},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import-x/resolver-next': [createTypeScriptImportResolver({project: './tsconfig.json'})],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', {disallowTypeAnnotations: false}],
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_HERMES_GLOBALS.map(name => ({name, message: HERMES_MESSAGE})),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map(entry => ({...entry, message: HERMES_MESSAGE})),
      ],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {target: './src', from: ['./dev', './tests', './benchmarks']},
            {target: './src/components', from: toSourcePaths(['screens', 'services', 'database'])},
            {target: toSourcePaths(LAYERS.slice(2).flat()), from: './src/components'},
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/main.tsx', 'src/platform/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {group: DEVICE_LIBRARIES, message: 'Use an interface from src/platform.'},
            {regex: '(platform|^\\.)/native/', message: 'Only src/main.tsx imports the adapters.'},
          ],
        },
      ],
    },
  },
  {
    files: ['src/{domain,types,constants,database,services}/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', {paths: ['react', 'react-native']}],
    },
  },
  {
    files: ['**/*.js', ...TEST_FILES],
    rules: {'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off'},
  },
);
