import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import plist from '@expo/plist'
import { DNS_SD_SERVICE_TYPE } from '@hallbeam/mirror-protocol'
import { APP_URL_SCHEME } from '@hallbeam/mirror-protocol/sender'
import appConfig from '../app.config'

const APP_IDENTIFIER = appConfig.ios?.bundleIdentifier
/** The names that targets/broadcast/AppGroup.swift assumes. */
const APP_GROUP = `group.${APP_IDENTIFIER}`
const EXTENSION_IDENTIFIER = `${APP_IDENTIFIER}.broadcast`
const EXTENSION_ENTITLEMENTS_PATH = '.targets/HallbeamBroadcast/generated.entitlements'

export function checkIosProject(projectDirectory: string): void {
  const readText = (path: string): string => readFileSync(join(projectDirectory, path), 'utf8')

  const info = plist.parse(readText('ios/Hallbeam/Info.plist'))
  assert.equal(info.RTCAppGroupIdentifier, APP_GROUP)
  assert.equal(info.RTCScreenSharingExtension, EXTENSION_IDENTIFIER)
  assert.deepEqual(info.NSBonjourServices, [DNS_SD_SERVICE_TYPE])
  assert.deepEqual(info.UIBackgroundModes, ['audio'])
  assert.deepEqual({ ...info.NSAppTransportSecurity }, { NSAllowsLocalNetworking: true })
  assert(info.CFBundleURLTypes[0].CFBundleURLSchemes.includes(APP_URL_SCHEME))
  assert(info.UISupportedInterfaceOrientations.includes('UIInterfaceOrientationLandscapeLeft'))
  assert(info.UIApplicationSceneManifest, 'Info.plist lacks UIApplicationSceneManifest.')
  assert.match(info.NSLocalNetworkUsageDescription, /displays/)
  assert.match(info.NSCameraUsageDescription, /QR code/)

  for (const path of ['Hallbeam/Hallbeam.entitlements', EXTENSION_ENTITLEMENTS_PATH]) {
    const entitlements = plist.parse(readText(`ios/${path}`))
    assert.deepEqual(entitlements['com.apple.security.application-groups'], [APP_GROUP])
  }

  const { NSExtension: extension } = plist.parse(readText('targets/broadcast/Info.plist'))
  assert.equal(extension.NSExtensionPointIdentifier, 'com.apple.broadcast-services-upload')
  assert.equal(extension.RPBroadcastProcessMode, 'RPBroadcastProcessModeSampleBuffer')

  const project = readText('ios/Hallbeam.xcodeproj/project.pbxproj')
  for (const expectedText of [
    'com.apple.product-type.app-extension',
    `PRODUCT_BUNDLE_IDENTIFIER = ${EXTENSION_IDENTIFIER};`,
    'HallbeamBroadcast.appex in Embed Foundation Extensions',
    'INFOPLIST_FILE = ../targets/broadcast/Info.plist;',
    EXTENSION_ENTITLEMENTS_PATH,
  ]) {
    assert(project.includes(expectedText), `project.pbxproj lacks "${expectedText}".`)
  }
}
