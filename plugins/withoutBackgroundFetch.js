const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager declares this background mode, and the refresh needs only "processing". */
module.exports = (config) =>
  withInfoPlist(config, (mod) => {
    const info = mod.modResults;
    info.UIBackgroundModes = info.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });
