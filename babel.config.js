module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: [
      // Evaluates domain/currencyTable.js at build time.
      'preval',
      // Drizzle's migration index imports its .sql files as strings.
      ['inline-import', { extensions: ['.sql'] }],
    ],
  };
};
