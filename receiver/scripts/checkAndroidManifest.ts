import assert from 'node:assert/strict'
import { resolve } from 'node:path'
import { AndroidConfig } from 'expo/config-plugins'

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest

const KIOSK_MANIFEST_PATH = resolve(
  __dirname,
  '../modules/kiosk/android/src/main/AndroidManifest.xml',
)
const OPTIONAL_HARDWARE = ['touchscreen', 'camera', 'microphone', 'location.gps', 'wifi']
const BLOCKED_PERMISSIONS = ['CAMERA', 'RECORD_AUDIO']

interface ManifestElement {
  $: Partial<Record<string, string>>
}

function getAttributes(
  elements: ManifestElement[] | undefined,
  name: string,
): ManifestElement['$'] | undefined {
  return elements?.find((element) => element.$['android:name'] === name)?.$
}

async function checkAppManifest(manifestPath: string): Promise<void> {
  const document = await readAndroidManifestAsync(manifestPath)
  const application = getMainApplicationOrThrow(document).$
  const activity = getMainActivityOrThrow(document)
  const categories = activity['intent-filter']?.flatMap((filter) => filter.category ?? [])

  for (const name of ['LEANBACK_LAUNCHER', 'LAUNCHER', 'HOME']) {
    const category = getAttributes(categories, `android.intent.category.${name}`)
    assert.ok(category, `The main activity lacks the ${name} category`)
  }
  assert.equal(activity.$['android:screenOrientation'], 'landscape')
  assert.equal(application['android:banner'], '@drawable/tv_banner')
  assert.equal(application['android:allowBackup'], 'false')
  assert.equal(application['android:supportsRtl'], 'false')
  assert.equal(application['android:usesCleartextTraffic'], 'true')
  // With the callback enabled, Android delivers no key event for Back.
  assert.equal(application['android:enableOnBackInvokedCallback'], 'false')

  for (const name of OPTIONAL_HARDWARE) {
    const feature = getAttributes(document.manifest['uses-feature'], `android.hardware.${name}`)
    assert.equal(feature?.['android:required'], 'false', `The manifest requires ${name}`)
  }
  for (const name of BLOCKED_PERMISSIONS) {
    const permissions = document.manifest['uses-permission']
    const permission = getAttributes(permissions, `android.permission.${name}`)
    assert.equal(permission?.['tools:node'], 'remove', `A library could request ${name}`)
  }
}

/** Gradle merges this manifest into the app's, which prebuild does not do. */
async function checkKioskManifest(): Promise<void> {
  const { manifest } = await readAndroidManifestAsync(KIOSK_MANIFEST_PATH)
  const application = manifest.application?.[0]
  const service = getAttributes(application?.service, 'com.hallbeam.kiosk.KioskService')
  const actions = application?.receiver?.[0]?.['intent-filter']?.[0]?.action

  assert.equal(service?.['android:foregroundServiceType'], 'specialUse')
  assert.ok(getAttributes(actions, 'android.intent.action.BOOT_COMPLETED'), 'No boot receiver')
  for (const name of ['FOREGROUND_SERVICE_SPECIAL_USE', 'RECEIVE_BOOT_COMPLETED', 'WAKE_LOCK']) {
    const permission = getAttributes(manifest['uses-permission'], `android.permission.${name}`)
    assert.ok(permission, `The kiosk module lacks the ${name} permission`)
  }
}

export async function checkAndroidManifest(appManifestPath: string): Promise<void> {
  await checkAppManifest(appManifestPath)
  await checkKioskManifest()
}
