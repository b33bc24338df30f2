module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Drizzle's migration index imports its .sql files as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
