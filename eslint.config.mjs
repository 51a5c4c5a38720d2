import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const deviceLibraries = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@sentry/*',
    'barcode-detector',
    'expo-camera',
    'expo-constants',
    'expo-crypto',
    'expo-document-picker',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-local-authentication',
    'expo-notifications',
    'expo-print',
    'expo-secure-store',
    'expo-sharing',
    'idb-keyval',
    'react-native-nfc-manager',
  ],
  message: 'Only src/device touches a device library.',
};
const screens = {
  group: ['**/features/**', '**/app/**'],
  message: 'Imports run from routes to features to what is below them.',
};
const react = {
  group: ['react', 'react-native', 'expo-*', 'zustand', '@tanstack/*'],
  message: 'This layer runs without React.',
};
const backend = {
  group: ['**/backend/**', '@millwright/backend'],
  message: 'The app and the server share only the domain.',
};
const frontend = { group: ['**/frontend/**', '@millwright/frontend'], message: backend.message };
const io = { group: ['node:*', 'kysely', 'fastify'], message: 'The domain is pure.' };

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const source = [
  '{domain,backend,frontend}/src/**/*.{ts,tsx}',
  'frontend/app/**/*.tsx',
  'scripts/**/*.ts',
  'bench/**/*.ts',
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    '**/expo-env.d.ts',
    'test-results',
    'frontend/{android,ios}',
  ]),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    settings: {
      // Expo's own list has Node's resolver try 28 extensions for every import.
      'import/resolver': { node: { extensions: ['.js'] }, typescript: { project: 'frontend/tsconfig.json' } },
      'import/cache': { lifetime: Infinity },
      'import/ignore': ['node_modules'],
    },
    rules: {
      // tsc checks these, far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: source,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // The rule's own shortcut parses every library that is imported.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
    },
  },
  forbid(['domain/src/**'], io, react, backend, frontend),
  forbid(['backend/src/**'], react, frontend),
  forbid(['frontend/app/**', 'frontend/src/**'], deviceLibraries, backend),
  forbid(['frontend/src/{components,data,hooks,i18n,theme}/**'], deviceLibraries, backend, screens),
  forbid(['frontend/src/{api,sync}/**'], deviceLibraries, backend, screens, react),
  forbid(['frontend/src/device/**'], backend, screens),
  {
    files: ['**/test/**', 'e2e/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
);
