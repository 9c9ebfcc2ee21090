import { createMirrorReceiver } from '../../modules/mirror-receiver'
import type { MirroringPlatform } from '../../src/platform/mirroring/mirroringPlatform'
import { createBridgedLocalNetwork } from './bridgedLocalNetwork'
import { BrowserStreamView, browserWebRtc } from './browserWebRtc'

/** Runs the TV's own engine on the browser's WebRTC. */
export function createPreviewMirroringPlatform(bridgeUrl: string | null): MirroringPlatform {
  return {
    createReceiver: (timers) => createMirrorReceiver(browserWebRtc, timers),
    localNetwork: createBridgedLocalNetwork(bridgeUrl),
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    StreamView: BrowserStreamView,
  }
}
