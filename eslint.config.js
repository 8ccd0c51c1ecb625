import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

/** Holds the files of one layer to imports that point one way. */
function layer(files, message, forbidden) {
  const patterns = [
    {
      regex: '^@group-savings/(server|mobile|console)',
      message: 'Apps import core, never each other.',
    },
    ...forbidden.map((regex) => ({ regex, message })),
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const server = (folders) => [`apps/server/src/${folders}/**`];
const mobile = (folders) => [`apps/mobile/src/${folders}/**`];
const up = (folders) => `^(\\.\\./)+(${folders})(/|$)`;
const OPERATOR_CONTRACT = '^@group-savings/core/operator';

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', '**/.data', 'test-results', 'playwright-report'] },
  expo,
  {
    languageOptions: { globals: globals.node },
    settings: { react: { version: '19.2' } },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // The compiler checks these, without parsing every dependency again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/consistent-type-specifier-style': ['error', 'prefer-top-level'],
    },
  },
  { files: ['apps/mobile/test/**'], languageOptions: { globals: globals.jest } },
  layer(['packages/core/src/**'], 'Core does no I/O.', ['^node:']),
  {
    files: ['packages/core/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
      'no-restricted-syntax': ['error', "NewExpression[callee.name='Date'][arguments.length=0]"],
    },
  },
  layer(server('platform'), 'The platform is the lowest layer.', [
    up('ledger|partners|modules|jobs|sandbox'),
  ]),
  layer(server('{ledger,partners}'), 'Modules sit above this layer.', [up('modules|jobs|sandbox')]),
  layer(
    ['apps/server/src/modules/*/*.ts'],
    'Reach another module by its entry point, or read its tables.',
    [up('jobs|sandbox'), '^\\.\\./\\w+/(?!tables$)']
  ),
  layer(server('jobs'), 'Only the entry point knows the sandbox.', [up('sandbox')]),
  layer(mobile('features'), 'Features import shared folders, not routes.', [
    '^@/app/',
    OPERATOR_CONTRACT,
  ]),
  layer(
    mobile('{components,hooks,services,stores,theme,utils,locales}'),
    'Shared folders know no feature.',
    ['^@/(app|features)/', OPERATOR_CONTRACT]
  )
);
