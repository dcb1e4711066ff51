const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** shpjs imports but-unzip, which exports a build only for the `node` and `browser` conditions. */
function resolveRequest(context, moduleName, platform) {
  const conditions = moduleName === 'but-unzip' ? {unstable_conditionNames: ['browser']} : {};
  return context.resolveRequest({...context, ...conditions}, moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {resolver: {resolveRequest}});
