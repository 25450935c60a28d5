const { createHash } = require('node:crypto');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Metro's configuration for any project that bundles this app. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // The web build inlines the app config, so a cached module must not outlive a change of settings.
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('SALETA_'));
  config.cacheVersion = createHash('sha256').update(JSON.stringify(settings.sort())).digest('hex');
  // A module runs when it is first used, so launch doesn't pay for the map or the editors.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
