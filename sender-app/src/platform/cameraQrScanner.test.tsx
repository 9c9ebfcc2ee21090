import { render, screen } from '@testing-library/react-native'
import { Camera, CameraView } from 'expo-camera'
import { cameraQrScanner } from './cameraQrScanner'

jest.mock('expo-camera', () => ({
  CameraView: () => null,
  Camera: {
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  },
}))

test('the camera prompt appears only when that is allowed', async () => {
  expect(await cameraQrScanner.checkAccess({ canPrompt: false })).toBe(false)
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled()

  expect(await cameraQrScanner.checkAccess({ canPrompt: true })).toBe(true)
})

test("the view reports a QR code's text", () => {
  const onScan = jest.fn()
  render(<cameraQrScanner.View onScan={onScan} onError={jest.fn()} />)
  const camera = screen.UNSAFE_getByType(CameraView)

  camera.props.onBarcodeScanned({ type: 'qr', data: 'text' })

  expect(camera.props.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] })
  expect(onScan).toHaveBeenCalledWith('text')
})
