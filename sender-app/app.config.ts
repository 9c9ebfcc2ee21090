import type { ExpoConfig } from 'expo/config'

const APP_IDENTIFIER = process.env.APP_IDENTIFIER ?? 'app.hallbeam.sender'
// The extension derives the group from its own identifier; see targets/broadcast/AppGroup.swift.
const APP_GROUP = `group.${APP_IDENTIFIER}`
const EXTENSION_IDENTIFIER = `${APP_IDENTIFIER}.broadcast`

const config: ExpoConfig = {
  name: 'Hallbeam',
  slug: 'hallbeam',
  version: '1.0.0',
  scheme: 'hallbeam',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
    infoPlist: {
      RTCAppGroupIdentifier: APP_GROUP,
      RTCScreenSharingExtension: EXTENSION_IDENTIFIER,
      UIBackgroundModes: ['audio'],
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSBonjourServices: ['_hallbeam._tcp'],
      NSLocalNetworkUsageDescription:
        'Hallbeam finds the displays near you and sends your screen straight to the one you choose.',
    },
  },
  android: {
    package: APP_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#2F5244',
    },
    permissions: [
      'ACCESS_LOCAL_NETWORK',
      'ACCESS_NETWORK_STATE',
      'CHANGE_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PROJECTION',
      'POST_NOTIFICATIONS',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#FFF9F1',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#12201B' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Hallbeam uses the camera to scan the QR code on a display.',
        // App Store Connect requires this text of every app that links WebRTC.
        microphonePermission: 'Hallbeam shares your screen only, and does not record sound.',
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          // react-native-webrtc 124.0.8 starts a capture with CompletableFuture.orTimeout (API 31).
          minSdkVersion: 31,
          // A display's LAN listener speaks HTTP. Release builds refuse an HTTP server in code.
          usesCleartextTraffic: true,
        },
        // The iOS 27 SDK requires the scene lifecycle.
        ios: { enableSceneSupport: true },
      },
    ],
    './plugins/withMediaProjection',
    '@bacons/apple-targets',
  ],
}

export default config
