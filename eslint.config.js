const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const hermesRestrictions = require('./dev/eslint/hermesRestrictions');
const noImportCycle = require('./dev/eslint/noImportCycle');

const WORKSPACES = ['common', 'server', 'client', 'admin', 'dev', 'e2e', 'bench'];

/** Production source imports only its own workspace and `common`, and never test support. */
function createImportBoundary(workspace) {
  const otherWorkspaces = WORKSPACES.filter((name) => name !== workspace && name !== 'common').join('|');
  return {
    files: [`${workspace}/**`],
    ignores: ['**/*.test.*', `${workspace}/test/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^(@nearlight/|(\\.\\./)+)(${otherWorkspaces})(/|$)`,
              message: `${workspace} may import only itself and @nearlight/common.`,
            },
            { regex: '^(\\.\\.?/)+test/', message: 'Only tests may import test support.' },
          ],
        },
      ],
    },
  };
}

/** From the top down. A directory of client/src imports only its own layer and those below it. */
const CLIENT_LAYERS = [
  ['root', 'areas'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['services'],
  ['navigation'],
  ['stores'],
  ['core'],
  ['locales', 'constants'],
];

const CLIENT_LAYER_ZONES = CLIENT_LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `client/src/${directory}`),
  from: CLIENT_LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `client/src/${directory}`),
  message: `Imports run one way: ${CLIENT_LAYERS.map(([directory]) => directory).join(', ')}.`,
}));

const NAMED_ZOD_IMPORT = {
  selector: 'ImportDeclaration[source.value="zod"] > ImportSpecifier[imported.name="z"]',
  message: "Use import * as z from 'zod'. One named import of z puts all of zod into the functions bundle.",
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '{client,dev}/{ios,android}/', 'test-results/', 'screenshots/']),
  expoConfig,
  {
    rules: {
      // These rules resolve or parse every imported module, and TypeScript reports the same errors.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-restricted-syntax': ['error', NAMED_ZOD_IMPORT],
    },
  },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    // Playwright's fixtures call a function named `use`, which is not the React hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['client/src/**'],
    ignores: ['**/*.test.*'],
    plugins: { local: { rules: { 'no-import-cycle': noImportCycle } } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: CLIENT_LAYER_ZONES }],
      'local/no-import-cycle': 'error',
    },
  },
  {
    files: ['client/index.ts', 'client/{src,modules}/**', 'common/src/**', 'dev/client/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': ['error', ...hermesRestrictions.globals],
      'no-restricted-properties': ['error', ...hermesRestrictions.properties],
      'no-restricted-syntax': ['error', NAMED_ZOD_IMPORT, ...hermesRestrictions.syntax],
    },
  },
  ...['common', 'server', 'client', 'admin'].map(createImportBoundary),
]);
