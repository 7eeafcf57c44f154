import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'mobile/jest*', 'e2e/**'];

/** A layer may import those after it, never one before it. */
const appLayers = ['app', 'components', 'hooks', 'store', 'services', 'storage'];

/** A folder of the server may import those in the rows below its own, and no other. */
const serverLayers = [
  ['cli'],
  ['changes', 'erasure', 'import', 'overview', 'reports', 'results', 'rounds'],
  ['decisions'],
  ['corrections'],
  ['accounts', 'health', 'history', 'team'],
  ['parcels', 'positions', 'projects'],
  ['http', 'ledger', 'spreadsheets'],
  ['limits'],
  ['access'],
  ['database'],
];

const forbid = (folder, ...patterns) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  ignores: tests,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

const otherWorkspaces = {
  regex: '^@pestwork/(?!core$)|^(\\.\\./)+(core|server|mobile|e2e|bench|scripts)/',
  message: 'Workspaces share code only through @pestwork/core.',
};

const layersAbove = (layer) => ({
  regex: `^(@/|(\\.\\./)+)(${appLayers.slice(0, appLayers.indexOf(layer)).join('|')})(/|$)`,
  message: `Imports run one way: ${appLayers.join(' → ')} → core.`,
});

const serverFolders = readdirSync(new URL('server/src', import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

function foldersNotBelow(folder) {
  const row = serverLayers.findIndex((folders) => folders.includes(folder));
  const allowed = [folder, ...(row < 0 ? [] : serverLayers.slice(row + 1).flat())];
  return {
    regex: `^(\\.\\./)+(${serverFolders.filter((other) => !allowed.includes(other)).join('|')})(/|$)`,
    message: 'Imports run one way: see serverLayers in eslint.config.js.',
  };
}

const rawIo = {
  group: ['axios', '@react-native-async-storage/*', 'expo-secure-store'],
  message: 'Only services and storage touch the network, the token and the phone’s storage.',
};

const rawStore = {
  regex: '^(@/|(\\.\\./)+)(store(/|$)|hooks/use-store$)|^react-redux$',
  allowTypeImports: true,
  message: 'Screens reach the store through named hooks.',
};

const storeIndex = {
  regex: '^(\\.\\.?|@/store)(/index)?$',
  message: 'The store imports its slices, never the reverse.',
};

const impure = { regex: '^(?!\\.|zod$)', message: 'core is pure: it imports only zod and itself.' };

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'data*/', 'test-results/', 'mobile/{android,ios}/']),
  js.configs.recommended,
  { languageOptions: { globals: globals.node }, linterOptions: { reportUnusedDisableDirectives: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-misused-spread': ['error', { allow: ['string'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // React Navigation declares its bound functions, such as goBack, as methods.
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(otf|ttf|png)$'] }],
    },
  },
  {
    files: tests,
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  forbid('core', otherWorkspaces, impure),
  forbid('server', otherWorkspaces),
  ...serverFolders.map((folder) => forbid(`server/src/${folder}`, otherWorkspaces, foldersNotBelow(folder))),
  forbid('mobile', otherWorkspaces),
  forbid('mobile/{i18n,theme}', otherWorkspaces, layersAbove('services')),
  forbid('mobile/components', otherWorkspaces, layersAbove('components'), rawIo, rawStore),
  forbid('mobile/hooks', otherWorkspaces, layersAbove('hooks'), rawIo),
  forbid('mobile/store', otherWorkspaces, layersAbove('store'), rawIo, storeIndex),
  ...['services', 'storage'].map((layer) => forbid(`mobile/${layer}`, otherWorkspaces, layersAbove(layer))),
);
