const expo = require('eslint-config-expo/flat');

/** Each layer may import only those after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'services', 'db', '{theme,i18n,config}'];
const folders = (layer) => layer.replace(/[{}]/g, '').split(',');
const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'bench/**'];

const forbid = (files, regex, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

const layerRules = LAYERS.map((layer, index) => {
  const above = LAYERS.slice(0, index).flatMap(folders);
  const barred = [...above, 'server', ...(index < LAYERS.indexOf('store') ? ['db'] : [])];
  return forbid([`src/${layer}/**`], `^(\\.\\./)+(${barred.join('|')})/`, 'Imports run one way: docs/architecture.md.');
});

module.exports = [
  { ignores: ['dist/', '.expo/', 'ios/', 'android/', 'test-results/'] },
  ...expo,
  {
    // The compiler checks imports, and far sooner than these rules do.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.{ts,tsx}'], ignores: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } } },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      'react-hooks/rules-of-hooks': 'off',
      'no-empty-pattern': 'off',
    },
  },
  { files: ['server/**'], rules: { 'react/jsx-key': 'off', 'react/no-unknown-property': 'off' } },
  ...layerRules,
  forbid(['domain/**'], '^(react|expo|@expo|@react|node:|(\\.\\./)+(src|server)/)', 'domain/ is pure TypeScript.'),
  forbid(['server/**'], '^(\\.\\./)+src/', 'The server shares domain/ with the app, and nothing else.'),
];
