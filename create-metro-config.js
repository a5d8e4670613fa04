const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro configuration for the entry point in `projectRoot`, unable to import `blockedDirectories`. */
module.exports = function createMetroConfig(projectRoot, blockedDirectories) {
  const config = getDefaultConfig(projectRoot);
  const blockedPatterns = blockedDirectories.map((directory) => {
    const prefix = path.join(__dirname, directory, path.sep);
    return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
  });
  config.watchFolders = [__dirname];
  config.resolver.blockList = [config.resolver.blockList, blockedPatterns].flat();
  // A module is evaluated at its first use, which keeps backup, CSV and chart code out of start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
