import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { APP_URL_SCHEME } from '@hallbeam/mirror-protocol/sender'
import { AndroidConfig } from 'expo/config-plugins'
import appConfig from '../app.config'

/** The whole list, so that a library cannot add one unnoticed. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_LOCAL_NETWORK',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'CHANGE_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PROJECTION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
].map((name) => `android.permission.${name}`)

export async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const { Manifest, Scheme } = AndroidConfig
  const mainDirectory = join(androidDirectory, 'app/src/main')
  const document = await Manifest.readAndroidManifestAsync(
    join(mainDirectory, 'AndroidManifest.xml'),
  )
  const application = Manifest.getMainApplicationOrThrow(document)

  const permissions = document.manifest['uses-permission']
    ?.filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'])
  assert.deepEqual(permissions?.sort(), EXPECTED_PERMISSIONS)
  assert.deepEqual(
    application.service?.map(({ $ }) => ({ ...$ })),
    [
      {
        'android:name': 'com.oney.WebRTCModule.MediaProjectionService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'mediaProjection',
      },
    ],
  )
  assert.deepEqual(
    document.manifest['uses-feature']?.map(({ $ }) => [$['android:name'], $['android:required']]),
    [
      ['android.hardware.camera', 'false'],
      ['android.hardware.camera.autofocus', 'false'],
    ],
  )
  assert.equal(application.$['android:usesCleartextTraffic'], 'true')
  assert.equal(
    Manifest.getMainActivityOrThrow(document).$['android:screenOrientation'],
    'unspecified',
  )
  assert(Scheme.hasScheme(APP_URL_SCHEME, document), `The ${APP_URL_SCHEME} scheme is missing.`)

  const packageDirectory = join(mainDirectory, 'java', ...appConfig.android!.package!.split('.'))
  assert.match(
    readFileSync(join(packageDirectory, 'MainApplication.kt'), 'utf8'),
    /enableMediaProjectionService = true[^]*loadReactNative\(this\)/,
  )
  assert.match(
    readFileSync(join(androidDirectory, 'app/build.gradle'), 'utf8'),
    /force 'org\.jitsi:webrtc:124\.0\.0'/,
  )
  assert.match(
    readFileSync(join(androidDirectory, 'gradle.properties'), 'utf8'),
    /^android\.minSdkVersion=31$/m,
  )
  const iconPath = join(mainDirectory, 'res/drawable/ic_notification.xml')
  assert(existsSync(iconPath), `${iconPath} is missing.`)
}
