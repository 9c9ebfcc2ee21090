const APP_GROUPS_KEY = 'com.apple.security.application-groups'

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'broadcast-upload',
  name: 'HallbeamBroadcast',
  displayName: config.name,
  bundleIdentifier: config.ios.infoPlist.RTCScreenSharingExtension,
  deploymentTarget: '16.4',
  frameworks: ['CoreImage'],
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
})
