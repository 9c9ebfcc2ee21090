import {
  MAX_CAPTURE_WIDTH_PX,
  SenderError,
  type ScreenCapture,
} from '@hallbeam/mirror-protocol/sender'
import { Dimensions } from 'react-native'
import { mediaDevices } from 'react-native-webrtc'
import { enableBackgroundTimers } from './backgroundTimers'
import { wrapNativeStream } from './nativeCapture'
import { requestNotificationPermission } from './notificationPermission'

/** The system's own stop control ends the projection, and with it the track. */
export async function captureAndroidScreen(): Promise<ScreenCapture> {
  await requestNotificationPermission()
  const capture = await startProjection()
  const disableBackgroundTimers = enableBackgroundTimers()
  return {
    ...capture,
    release() {
      capture.release()
      disableBackgroundTimers()
    },
  }
}

async function startProjection(): Promise<ScreenCapture> {
  const { width, height, scale } = Dimensions.get('screen')
  const resolutionScale = Math.min(1, MAX_CAPTURE_WIDTH_PX / (Math.max(width, height) * scale))
  try {
    // Sharing a single app would switch to it before a refused code could be shown.
    const android = { createConfigForDefaultDisplay: true, resolutionScale }
    return wrapNativeStream(await mediaDevices.getDisplayMedia({ android }))
  } catch (error) {
    // The bridge puts the DOMException's name in the message.
    const isDenied = (error as { message?: string }).message === 'NotAllowedError'
    throw new SenderError(isDenied ? 'capture_denied' : 'capture_failed', error)
  }
}
