import { afterEach, expect, test, vi } from 'vitest'
import { createBrowserDevice } from './browserDevice'

function captureWith(getDisplayMedia: (options: DisplayMediaStreamOptions) => Promise<unknown>) {
  vi.stubGlobal('navigator', { mediaDevices: { getDisplayMedia } })
  return createBrowserDevice({ platform: 'macos', defaultSenderName: 'Mac' }).captureScreen({
    isSoundShared: true,
    contentMode: 'text',
    signal: new AbortController().signal,
  })
}

afterEach(() => vi.unstubAllGlobals())

test('releasing a capture stops its picture and its sound', async () => {
  const tracks = [{ stop: vi.fn() }, { stop: vi.fn() }]
  const capture = await captureWith(async () => ({
    getTracks: () => tracks,
    getVideoTracks: () => tracks.slice(0, 1),
    getAudioTracks: () => tracks.slice(1),
  }))

  capture.release()

  for (const track of tracks) expect(track.stop).toHaveBeenCalledOnce()
})

test.each([
  ['NotAllowedError', 'Permission denied', 'capture_denied'],
  ['NotAllowedError', 'Permission denied by system', 'capture_blocked'],
  ['NotFoundError', 'The object can not be found here.', 'capture_blocked'],
  ['NotReadableError', 'Could not start video source', 'capture_failed'],
])('%s "%s" is %s', async (name, message, outcome) => {
  const pendingCapture = captureWith(() => Promise.reject(new DOMException(message, name)))

  await expect(pendingCapture).rejects.toMatchObject({ outcome })
})
