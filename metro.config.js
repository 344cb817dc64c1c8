const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Its default build needs node:zlib, and it has no "react-native" export.
const BROWSER_BUILD_PACKAGE = 'jschardet';

const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === BROWSER_BUILD_PACKAGE
      ? {...context, unstable_conditionNames: ['browser']}
      : context,
    moduleName,
    platform,
  );

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {resolveRequest},
});
