const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Android 7 and 8 allow HTTP unless the manifest forbids it. The debug manifest overrides this attribute. */
module.exports = function withoutCleartextTraffic(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return modConfig;
  });
};
