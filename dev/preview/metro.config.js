const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Selects the browser renderer. No other module is replaced. */
function resolveRequest(context, moduleName, platform) {
  const name = moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    name,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(path.join(__dirname, '../..')), {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest,
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});
