const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'CruiseWidgets',
  displayName: config.name,
  // Feed.swift finds the App Group by taking this suffix off again.
  bundleIdentifier: '.widget',
  deploymentTarget: '17.0',
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
});
