import { spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { connect } from 'node:net'
import { expect } from '@playwright/test'
import { startPresenting } from '../helpers/mirroring'
import { readMirroringCode } from '../support/displayPage'
import { expectPixel, TEAL } from '../support/pixels'
import { setSlideColor, shareScreen } from '../support/senderPage'
import { waitUntil } from '../support/waitUntil'
import { test as base } from './networkFixtures'
import { assertIsolated, HUB_ADDRESS } from './networkHost'

const TURN_PORT = 3478
const TURN_SECRET = randomBytes(16).toString('hex')

const test = base.extend<{ coturn: void }>({
  coturn: [
    async ({}, use, testInfo) => {
      assertIsolated()
      const coturn = spawn(
        'turnserver',
        [
          '-n',
          `--listening-ip=${HUB_ADDRESS}`,
          `--listening-port=${TURN_PORT}`,
          `--relay-ip=${HUB_ADDRESS}`,
          '--realm=example.edu',
          '--use-auth-secret',
          `--static-auth-secret=${TURN_SECRET}`,
          '--no-tls',
          '--no-dtls',
          '--no-cli',
          `--log-file=${testInfo.outputPath('coturn.log')}`,
          `--pidfile=${testInfo.outputPath('coturn.pid')}`,
          `--db=${testInfo.outputPath('coturn.sqlite')}`,
        ],
        { stdio: 'ignore' },
      )
      await waitUntil('coturn accepts connections', isTurnPortOpen)
      await use()
      coturn.kill('SIGKILL')
      await once(coturn, 'exit')
    },
    { auto: true },
  ],
})

function isTurnPortOpen(): Promise<boolean> {
  const socket = connect(TURN_PORT, HUB_ADDRESS)
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy())
}

test('without TURN, two separated networks carry no picture and the display is freed', async ({
  remoteDisplay,
  remoteSender,
}) => {
  const code = await readMirroringCode(remoteDisplay.page)
  await shareScreen(remoteSender.page, remoteDisplay.name, code)

  await expect(
    remoteSender.page.getByRole('heading', { name: 'Your picture can’t reach the display' }),
  ).toBeVisible({
    timeout: 30_000,
  })
  await expect(remoteDisplay.page.locator('video')).toHaveCount(0)
})

for (const transport of ['udp', 'tcp']) {
  test.describe(`TURN over ${transport}`, () => {
    const TURN_URLS = `turn:${HUB_ADDRESS}:${TURN_PORT}?transport=${transport}`
    test.use({ serverOptions: { environment: { TURN_URLS, TURN_SECRET } } })

    test('carries the picture between two separated networks', async ({
      remoteDisplay,
      remoteSender,
    }) => {
      await startPresenting(remoteSender.page, remoteDisplay)
      await setSlideColor(remoteSender.slide, TEAL)
      await expectPixel(remoteDisplay.page, TEAL)
    })
  })
}
