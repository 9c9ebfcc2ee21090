import { SenderError, type Outcome, type ScreenCapture } from '@hallbeam/mirror-protocol/sender'
import { mediaDevices } from 'react-native-webrtc'
import { getScreenBroadcastModule, type BroadcastEventName } from '../../modules/screen-broadcast'
import { wrapNativeStream } from './nativeCapture'

/** ReplayKit does not report a dismissed picker, so only a timeout or Cancel can. */
const START_TIMEOUT_MS = 45_000
const CONNECT_TIMEOUT_MS = 5000

/**
 * Starts the Broadcast Upload Extension, and only then opens the socket that it sends frames to.
 *
 * A stream whose socket never had a client is not released: `SocketConnection.m` would wait for a
 * thread that it never started, and block every later call to react-native-webrtc.
 */
export async function captureIosScreen(signal: AbortSignal): Promise<ScreenCapture> {
  const broadcast = getScreenBroadcastModule()
  try {
    // A presenter may leave the app during the countdown, and audio cannot start in the background.
    await broadcast.startBackgroundAudio()
    await Promise.all([
      waitForEvent('broadcastStarted', START_TIMEOUT_MS, 'capture_denied', signal),
      broadcast.showPicker(),
    ])
    const [stream] = await Promise.all([
      mediaDevices.getDisplayMedia({}),
      waitForEvent('broadcastConnected', CONNECT_TIMEOUT_MS, 'capture_failed'),
    ])
    const capture = wrapNativeStream(stream)
    return {
      ...capture,
      release() {
        capture.release()
        void broadcast.stopBackgroundAudio()
      },
    }
  } catch (error) {
    void broadcast.stopBackgroundAudio()
    throw error instanceof SenderError ? error : new SenderError('capture_failed', error)
  }
}

function waitForEvent(
  eventName: BroadcastEventName,
  timeoutMs: number,
  failureOutcome: Outcome,
  signal?: AbortSignal,
): Promise<void> {
  let removeListeners = (): void => undefined
  return new Promise<void>((resolve, reject) => {
    const failWait = (): void => reject(new SenderError(failureOutcome))
    const subscription = getScreenBroadcastModule().addListener(eventName, () => resolve())
    const timer = setTimeout(failWait, timeoutMs)
    signal?.addEventListener('abort', failWait)
    if (signal?.aborted) failWait()
    removeListeners = () => {
      subscription.remove()
      clearTimeout(timer)
      signal?.removeEventListener('abort', failWait)
    }
  }).finally(() => removeListeners())
}
