const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

/** Writes the native style data that Metro would generate from global.css. */
module.exports = function compileStyles() {
  const tailwindArguments = [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'];
  const css = execFileSync(process.execPath, tailwindArguments, {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    stdio: 'pipe',
  });
  const styleData = cssToReactNativeRuntime(css, {
    ...cssToReactNativeRuntimeOptions,
    inlineRem: 16,
  });
  fs.mkdirSync('.expo', { recursive: true });
  fs.writeFileSync('.expo/test-styles.json', JSON.stringify(styleData));
};
