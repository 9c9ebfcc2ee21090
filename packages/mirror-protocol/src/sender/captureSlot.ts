import type { CaptureRequest, ScreenCapture, SenderDevice } from './device'

/** Holds the current capture, which outlives a refused code so that nobody chooses twice. */
export interface CaptureSlot {
  getCapture(): ScreenCapture | null
  /** Opens the system's picker. The previous capture is released only once a new one is chosen. */
  replaceCapture(request: CaptureRequest): Promise<ScreenCapture>
  releaseCapture(): void
}

/** `onEnded` is called when the presenter stops the capture with the system's own control. */
export function createCaptureSlot(device: SenderDevice, onEnded: () => void): CaptureSlot {
  let currentCapture: ScreenCapture | null = null

  function releaseCapture(): void {
    if (!currentCapture) return
    currentCapture.videoTrack.onended = null
    currentCapture.release()
    currentCapture = null
  }

  return {
    getCapture: () => currentCapture,
    releaseCapture,
    async replaceCapture(request) {
      const capture = await device.captureScreen(request)
      if (request.signal.aborted) {
        capture.release()
        throw new Error('The capture request was aborted.')
      }
      releaseCapture()
      currentCapture = capture
      capture.videoTrack.onended = () => {
        releaseCapture()
        onEnded()
      }
      return capture
    },
  }
}
