import { spawn, type ChildProcess } from 'node:child_process'
import type { Page } from '@playwright/test'
import { startLanBridge } from '../../receiver/dev/mirroring/lanBridgeServer.mjs'
import { expectEndReasons, expectStreamToStay } from '../helpers/mirroring'
import { pairDisplay, readMirroringCode } from '../support/displayPage'
import { expect, test as base } from '../support/fixtures'
import { expectPixel, MAGENTA, TEAL, type Color } from '../support/pixels'
import { assertIsolated } from './networkHost'

const FRAMES_PER_SECOND = 15
const DURATION_SECONDS = 120
/** Without tolerateUnansweredChecks, about a fifth of the frames are lost. */
const MIN_RECEIVED_FRACTION = 0.95

const test = base.extend<{
  /** Publishes a tone and a magenta picture, which turns teal after DURATION_SECONDS. */
  startFfmpeg(origin: string, code: string): ChildProcess
}>({
  startFfmpeg: async ({}, use) => {
    assertIsolated()
    const processes: ChildProcess[] = []
    await use((origin, code) => {
      const picture =
        `color=c=${toHex(MAGENTA)}:s=640x360:r=${FRAMES_PER_SECOND},` +
        `drawbox=c=${toHex(TEAL)}:t=fill:enable='gte(t,${DURATION_SECONDS})'`
      const commandLine = `-v error -re -f lavfi -i ${picture} -f lavfi -i sine=r=48000
        -c:v libx264 -profile:v baseline -tune zerolatency -pix_fmt yuv420p -g 30 -c:a libopus -ac 2
        -authorization ${code} -f whip ${origin}/whip/room204?senderName=Encoder`
      const ffmpeg = spawn(process.env.FFMPEG_PATH ?? 'ffmpeg', commandLine.split(/\s+/), {
        stdio: ['ignore', 'ignore', 'inherit'],
      })
      processes.push(ffmpeg)
      return ffmpeg
    })
    processes.forEach((ffmpeg) => ffmpeg.kill('SIGKILL'))
  },
})

function toHex(color: Color): string {
  return `0x${Buffer.from(color).toString('hex')}`
}

function readFrameCount(page: Page): Promise<number> {
  return page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames)
}

/** Resolves once the received audio has a sample above the noise of silence. */
function waitForSound(page: Page): Promise<void> {
  return page.locator('video').evaluate(async (video: HTMLVideoElement) => {
    const audio = new AudioContext()
    const analyser = audio.createAnalyser()
    audio.createMediaStreamSource(video.srcObject as MediaStream).connect(analyser)
    const samples = new Float32Array(analyser.fftSize)
    while (!samples.some((sample) => sample > 0.02)) {
      await new Promise(requestAnimationFrame)
      analyser.getFloatTimeDomainData(samples)
    }
    await audio.close()
  })
}

test('ffmpeg publishes picture and sound through the server for 2 minutes without a stall', async ({
  admin,
  display,
  server,
  startFfmpeg,
}) => {
  test.slow()
  const ffmpeg = startFfmpeg(server.url, await readMirroringCode(display.page))
  await expectPixel(display.page, MAGENTA)

  await expectStreamToStay(display, DURATION_SECONDS * 1000)

  await expectPixel(display.page, TEAL)
  await waitForSound(display.page)
  expect(await readFrameCount(display.page)).toBeGreaterThan(
    MIN_RECEIVED_FRACTION * DURATION_SECONDS * FRAMES_PER_SECOND,
  )
  ffmpeg.kill('SIGINT')
  await expectEndReasons(admin, display, ['sender_stop'])
})

test('ffmpeg publishes to the LAN listener with the server stopped', async ({
  openReceiver,
  server,
  startFfmpeg,
}) => {
  const bridge = await startLanBridge({ host: '127.0.0.1', webSocketPort: 0, lanPort: 0 })
  try {
    const receiverPage = await openReceiver({ query: { bridge: bridge.url } })
    const { page } = await pairDisplay(receiverPage, server.url)
    await server.stop()
    const ffmpeg = startFfmpeg(bridge.lanUrl, await readMirroringCode(page))
    await expectPixel(page, MAGENTA)

    ffmpeg.kill('SIGINT')

    await expect(page.getByTestId('mirror-stream')).toBeHidden()
  } finally {
    await bridge.close()
  }
})
