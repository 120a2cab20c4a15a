const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// shpjs imports but-unzip, whose export map names only Node and browsers. The app never calls it.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'but-unzip' ? { ...context, unstable_conditionNames: ['browser'] } : context,
    name,
    platform,
  );

module.exports = config;
