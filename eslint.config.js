import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import tseslint from 'typescript-eslint';

const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-blob-util',
  'react-native-get-random-values',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-webview',
].map(name => ({ name, message: 'Import native-only packages in device/native/ only.' }));

const BARREL_PACKAGES = ['@turf/turf', 'lucide-react-native'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import the individual module: the barrel doubles the bundle size.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const DEVELOPMENT_DIRECTORIES = [
  './dev',
  './bench',
  './test',
  './core/test',
  './mobile/test',
  './server/test',
];

const FEATURE_BOUNDARIES = readdirSync(new URL('mobile/src/features', import.meta.url)).map(
  feature => ({
    target: `./mobile/src/features/!(${feature})/**`,
    from: `./mobile/src/features/${feature}`,
    except: ['./index.ts'],
    message: 'Import another feature through its index.ts.',
  }),
);

const IMPORT_BOUNDARIES = [
  { target: './core/src', from: ['./mobile', './server', ...DEVELOPMENT_DIRECTORIES] },
  { target: './server/src', from: ['./mobile', ...DEVELOPMENT_DIRECTORIES] },
  {
    target: ['./mobile/src', './mobile/map', './mobile/*.{js,tsx}'],
    from: ['./server', ...DEVELOPMENT_DIRECTORIES],
  },
  ...FEATURE_BOUNDARIES,
  {
    target: [
      './mobile/src/!(navigation|features)/**',
      './mobile/src/features/*/!(screens)/**',
      './mobile/src/features/*/*.ts',
    ],
    from: './mobile/src/features/*/screens/**',
    message: 'Only navigation/ imports screens.',
  },
  {
    target: ['./mobile/src/!(device)/**', './mobile/src/device/*', './mobile/*.tsx'],
    from: './mobile/src/device/native/**',
    message: 'Use the Device interface; entry points supply the implementation.',
  },
];

export default defineConfig(
  { ignores: ['**/dist/', '**/.cache/', 'test-results/', 'mobile/android/', 'mobile/ios/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_BOUNDARIES }],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['core/src/**', 'mobile/src/**', 'mobile/*.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [...NATIVE_ONLY_PACKAGES, ...BARREL_PACKAGES], patterns: ['node:*'] },
      ],
      'no-restricted-globals': [
        'error',
        ...[
          'crypto',
          'structuredClone',
          'TextDecoder',
          'Buffer',
          'Iterator',
          'DOMParser',
          'document',
          'window',
        ].map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'formatToParts' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'] },
        ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|reduce|some|every|find|flatMap|forEach|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes does not implement iterator helpers.',
        },
      ],
    },
  },
  {
    files: ['mobile/src/device/native/**'],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_PACKAGES }] },
  },
  {
    files: ['**/*.cjs', 'mobile/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
