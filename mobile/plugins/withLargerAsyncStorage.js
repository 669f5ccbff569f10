const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises Android's 6 MB limit on AsyncStorage, which holds the outbox. */
module.exports = function withLargerAsyncStorage(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      "50",
    );
    return gradleConfig;
  });
};
