const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Sets the maximum size of AsyncStorage's database on Android, which defaults to 6 MB. */
module.exports = function withAsyncStorageSize(config, { sizeInMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMb),
    );
    return gradleConfig;
  });
};
