const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins')

const HOME_CATEGORY = 'android.intent.category.HOME'
/** The default of 6 MB does not hold the longest playlist beside long alerts and queued reports. */
const DATABASE_SIZE_PROPERTY = { name: 'AsyncStorage_db_size_in_MB', value: '32' }

const ACTIVITY_ATTRIBUTES = {
  'android:screenOrientation': 'landscape',
  // An alert must wake a display that sleeps, and show above its lock screen.
  'android:turnScreenOn': 'true',
  'android:showWhenLocked': 'true',
  'android:lockTaskMode': 'if_whitelisted',
}

/** Permissions and libraries imply these features, and stores hide an app from a TV without them. */
const OPTIONAL_FEATURES = [
  'android.hardware.camera',
  'android.hardware.location',
  'android.hardware.location.gps',
  'android.hardware.microphone',
  'android.hardware.screen.landscape',
  'android.hardware.wifi',
]

function createNamedElement(name, attributes = {}) {
  return { $: { 'android:name': name, ...attributes } }
}

function hasName(elements, name) {
  return (elements ?? []).some((element) => element.$['android:name'] === name)
}

/** Running it twice changes nothing, as `expo prebuild` without `--clean` requires. */
function applyKioskManifest(androidManifest) {
  // A right-to-left device language would swap `left` and `right`. Each text sets its own direction.
  AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest).$['android:supportsRtl'] =
    'false'

  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(androidManifest)
  Object.assign(activity.$, ACTIVITY_ATTRIBUTES)

  // As the home app, Hallbeam is started at boot and may come to the front without a permission.
  if (!activity['intent-filter'].some((filter) => hasName(filter.category, HOME_CATEGORY))) {
    activity['intent-filter'].push({
      action: [createNamedElement('android.intent.action.MAIN')],
      category: [HOME_CATEGORY, 'android.intent.category.DEFAULT'].map((name) =>
        createNamedElement(name),
      ),
    })
  }

  const features = (androidManifest.manifest['uses-feature'] ??= [])
  for (const name of OPTIONAL_FEATURES.filter((feature) => !hasName(features, feature))) {
    features.push(createNamedElement(name, { 'android:required': 'false' }))
  }
  return androidManifest
}

function withDatabaseSize(config) {
  const { name, value } = DATABASE_SIZE_PROPERTY
  return withGradleProperties(config, (mod) => ({
    ...mod,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      name,
      value,
    ),
  }))
}

/** List it before config-tv: mods run in reverse order, and that one deletes the orientation. */
module.exports = function withKiosk(config) {
  return withAndroidManifest(withDatabaseSize(config), (mod) => ({
    ...mod,
    modResults: applyKioskManifest(mod.modResults),
  }))
}

module.exports.applyKioskManifest = applyKioskManifest
