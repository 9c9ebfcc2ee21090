import { Camera, CameraView } from 'expo-camera'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { QrScanner, QrScannerViewProps } from './services'

function CameraScannerView({ onScan, onError }: QrScannerViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  )
}

export const cameraQrScanner: QrScanner = {
  async checkAccess({ canPrompt }) {
    const permission = canPrompt
      ? await Camera.requestCameraPermissionsAsync()
      : await Camera.getCameraPermissionsAsync()
    return permission.granted
  },
  View: CameraScannerView,
}
