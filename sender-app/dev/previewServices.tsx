import { tvColors } from '@hallbeam/theme'
import AsyncStorage from '@react-native-async-storage/async-storage'
import type { ReactElement } from 'react'
import { StyleSheet, TextInput } from 'react-native'
import { createBrowserDevice } from '../../sender-web/src/browser/browserDevice'
import type { DisplayDiscovery, QrScannerViewProps, Services } from '../src/platform/services'

const DEFAULT_SERVER_URL = 'http://localhost:4000'

/** A browser has no DNS-SD, so `?nearby=NAME&lan=URL` names the one display that it "finds". */
function createPreviewDiscovery(query: URLSearchParams, server: string): DisplayDiscovery {
  const connectionName = query.get('nearby')
  const lanUrl = query.get('lan')
  return {
    checkAccess: async () => true,
    startScan({ onChange }) {
      onChange(connectionName && lanUrl ? [{ connectionName, server, lanUrl }] : [])
      return () => undefined
    },
  }
}

function PreviewScannerView({ onScan }: QrScannerViewProps): ReactElement {
  return (
    <TextInput
      aria-label="Stand-in camera"
      placeholder="Paste a QR code’s text, then Enter"
      placeholderTextColor={tvColors.textSecondary}
      style={[StyleSheet.absoluteFill, { color: tvColors.text, textAlign: 'center' }]}
      onSubmitEditing={({ nativeEvent }) => onScan(nativeEvent.text)}
    />
  )
}

/** Capture and WebRTC are the browser's own, so the preview presents for real. */
export function createPreviewServices(query: URLSearchParams): Services {
  const serverUrl = query.get('server') ?? DEFAULT_SERVER_URL
  const browserDevice = createBrowserDevice({
    platform: 'android',
    defaultSenderName: 'Preview phone',
  })
  return {
    senderDevice: { ...browserDevice, supportsContentMode: false },
    discovery: createPreviewDiscovery(query, serverUrl),
    qrScanner: { checkAccess: async () => true, View: PreviewScannerView },
    system: {
      openSettings: () => undefined,
      setKeepAwake: () => undefined,
      vibrate: () => undefined,
      isSharingNotificationBlocked: async () => false,
    },
    storage: AsyncStorage,
    appVersion: 'preview',
    defaultServerUrl: serverUrl,
    allowsHttpServer: true,
  }
}
