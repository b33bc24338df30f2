const fs = require('node:fs');

// Node scripts load the migrations without Babel, which inlines .sql files in the app and tests.
require.extensions['.sql'] = (module, filePath) => {
  module.exports = fs.readFileSync(filePath, 'utf8');
};
