module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Jest loads modules with `require` alone.
  plugins: api.env('test')
    ? ['@babel/plugin-transform-dynamic-import', '@babel/plugin-transform-modules-commonjs']
    : [],
});
