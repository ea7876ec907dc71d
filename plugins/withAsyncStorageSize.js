const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises AsyncStorage's total size on Android; the default of 6 MB is too small for a ledger. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = gradleConfig.modResults
      .filter((item) => item.key !== PROPERTY_KEY)
      .concat({ type: 'property', key: PROPERTY_KEY, value: '200' });
    return gradleConfig;
  });
};
