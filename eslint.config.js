import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

// A folder may import from its own line and from the lines below it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['ble', 'export'],
  ['capture'],
  ['store'],
  ['proof', 'device'],
  ['utils', 'types'],
];
const LOGIC = ['ble', 'export', 'capture', 'store', 'proof', 'utils', 'types'];
const APP_CODE = ['index.tsx', ...LAYERS.flat().map((folder) => `${folder}/**`)];

function importRules(folder, above) {
  const patterns = [
    {
      regex: `^@/(${[...above, 'dev', 'test', 'scripts'].join('|')})/|^\\.`,
      message: 'Imports run downward, through @/.',
    },
  ];
  if (folder !== 'device')
    patterns.push({ regex: '^@/device/adapters/', message: 'Only an entry point imports an adapter.' });
  if (LOGIC.includes(folder))
    patterns.push({ regex: '^(react|expo)', message: 'Logic knows nothing of React or Expo.' });
  return { files: [`${folder}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const NOT_IN_HERMES = 'Node and browsers have this, but Hermes does not.';

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expo,
  { settings: { 'import/resolver': { typescript: {} } }, rules: { eqeqeq: 'error', 'prefer-const': 'error' } },
  {
    files: ['**/*.cjs', 'dev/metro.config.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/unit/**', 'test/browser/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  // The interfaces in device/ are types that every layer may name.
  LAYERS.flatMap((folders, depth) =>
    folders.map((folder) =>
      importRules(
        folder,
        LAYERS.slice(0, depth)
          .flat()
          .filter((name) => name !== 'device'),
      ),
    ),
  ),
  {
    files: APP_CODE,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer'].map((name) => ({ name, message: NOT_IN_HERMES })),
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromBase64', 'toBase64', 'fromHex', 'toHex', 'fromAsync', 'throwIfAborted'].map(
          (property) => ({ property, message: NOT_IN_HERMES }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "NewExpression[callee.name='TextDecoder'] > Literal[value!='utf-8']", message: NOT_IN_HERMES },
      ],
    },
  },
]);
