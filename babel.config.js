// Jest loads modules with `require` alone. React Native's own sources are left to its preset, which they depend on.
const requireInTests = {
  exclude: /node_modules/,
  plugins: ['@babel/plugin-transform-dynamic-import', '@babel/plugin-transform-modules-commonjs'],
};

module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  overrides: api.env('test') ? [requireInTests] : [],
});
