const { copyFile, mkdir } = require('node:fs/promises')
const path = require('node:path')
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppBuildGradle,
  withDangerousMod,
  withMainApplication,
  withPlugins,
} = require('expo/config-plugins')

const SERVICE_NAME = 'com.oney.WebRTCModule.MediaProjectionService'
/** react-native-webrtc looks this drawable up by name for the service's notification. */
const NOTIFICATION_ICON_FILE = 'ic_notification.xml'
/** react-native-webrtc asks for `124.+`, which would change between builds. */
const WEBRTC_ARTIFACT = 'org.jitsi:webrtc:124.0.0'

function insertLine(file, anchor, offset, line) {
  file.contents = CodeGenerator.mergeContents({
    src: file.contents,
    newSrc: line,
    tag: 'media-projection',
    comment: '//',
    anchor,
    offset,
  }).contents
}

/** Android 10 and later capture only under a foreground service, which the library leaves off. */
function withServiceEnabled(config) {
  return withMainApplication(config, (mod) => {
    const options = 'com.oney.WebRTCModule.WebRTCModuleOptions.getInstance()'
    const line = `    ${options}.enableMediaProjectionService = true`
    insertLine(mod.modResults, /super\.onCreate\(\)/, 1, line)
    return mod
  })
}

function withManifestEntries(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    application.service = upsertElement(application.service, SERVICE_NAME, {
      'android:exported': 'false',
      'android:foregroundServiceType': 'mediaProjection',
    })
    // The CAMERA permission would otherwise hide the app from devices that have no camera.
    const { manifest } = mod.modResults
    for (const feature of ['android.hardware.camera', 'android.hardware.camera.autofocus']) {
      const attributes = { 'android:required': 'false' }
      manifest['uses-feature'] = upsertElement(manifest['uses-feature'], feature, attributes)
    }
    return mod
  })
}

function upsertElement(elements = [], name, attributes) {
  const otherElements = elements.filter((element) => element.$['android:name'] !== name)
  return [...otherElements, { $: { 'android:name': name, ...attributes } }]
}

function withNotificationIcon(config) {
  const copyIcon = async (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest
    const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/drawable')
    await mkdir(outputDirectory, { recursive: true })
    await copyFile(
      path.join(projectRoot, 'assets', NOTIFICATION_ICON_FILE),
      path.join(outputDirectory, NOTIFICATION_ICON_FILE),
    )
    return mod
  }
  return withDangerousMod(config, ['android', copyIcon])
}

function withPinnedWebRtc(config) {
  return withAppBuildGradle(config, (mod) => {
    const line = `configurations.configureEach { resolutionStrategy.force '${WEBRTC_ARTIFACT}' }`
    insertLine(mod.modResults, /^dependencies \{/, 0, line)
    return mod
  })
}

module.exports = function withMediaProjection(config) {
  return withPlugins(config, [
    withServiceEnabled,
    withManifestEntries,
    withNotificationIcon,
    withPinnedWebRtc,
  ])
}
