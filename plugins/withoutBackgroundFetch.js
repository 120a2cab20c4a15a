const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager declares background fetch, which Cordon does not use. */
module.exports = (config) =>
  withInfoPlist(config, (plist) => {
    const { UIBackgroundModes: modes } = plist.modResults;
    plist.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return plist;
  });
