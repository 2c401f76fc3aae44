const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage's default on Android is 6 MB, which the snapshots of 50 full classes can exceed. */
const STORAGE_LIMIT_MB = 64;

module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    ),
  }));
};
