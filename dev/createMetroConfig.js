const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '..');

/** Configures Metro for `projectRoot`, an Expo project inside the repository. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  config.resolver.assetExts.push('wasm');
  // The phone demo loads its modules in the same order as the app.
  config.transformer.getTransformOptions = async (_entryPoints, { platform }) => {
    const isPhone = platform !== 'web';
    return { transform: { experimentalImportSupport: !isPhone, inlineRequires: isPhone } };
  };
  return withNativeWind(config, {
    input: path.join(repositoryRoot, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
