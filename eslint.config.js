const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Each layer imports only from those after it. */
const LAYERS = ['ui', 'hooks', 'stores', 'lib', 'types'];
const oneWay = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

const BIG = { name: 'big.js', message: 'Decimal arithmetic belongs in lib/money.' };
const DISK = {
  name: '@react-native-async-storage/async-storage',
  message: 'Storage belongs in lib/storage.',
};
const REACT = { name: 'react', message: 'lib holds no React.' };
const DEVICE_CLOCK = [
  "MemberExpression[object.name='Date'][property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.name='Date']",
].map((selector) => ({ selector, message: 'Time is passed in. Take a `Now`.' }));
const TESTS = ['**/*.test.{ts,tsx}'];
const banning = (files, ...paths) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { paths, patterns: ['@testing/*'] }] },
});

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', 'test-results/'] },
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['*.js', 'plugins/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones: oneWay }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-default-export': 'error',
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...DEVICE_CLOCK],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['src/lib/device/now.ts'], rules: { 'no-restricted-syntax': 'off' } },
  // Expo finds a DOM component by its default export.
  { files: ['src/**/*.dom.tsx'], rules: { 'import/no-default-export': 'off' } },
  banning(['src/**', 'App.tsx'], BIG, DISK),
  banning(['src/lib/**'], BIG, DISK, REACT),
  banning(['src/lib/money/**'], DISK, REACT),
  banning(['src/lib/storage/**'], BIG, REACT),
]);
