const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage holds 6 MB on Android unless told otherwise, which a site's records outgrow. */
module.exports = function withStorageCap(config, { megabytes }) {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });
};
