import { createTestAlert } from '../../test/alerts/testAlert'
import { startPairedReceiver } from '../../test/receiverHarness'
import { createSignageReply, createTestItem } from '../../test/signage/testPlaylist'
import { TEST_PIN } from '../../test/simulatedServer'
import { MAXIMUM_LOG_ENTRY_COUNT } from './log'
import { redactText } from './redaction'

const MINUTE_MS = 60_000
const WRONG_PIN = '975310'
const WEBSITE_PATH = 'staff-rota?key=website-secret'

test('logs, reports and heartbeats hold no credential, PIN, code or screen content', async () => {
  const { clock, receiver, server, services } = await startPairedReceiver()
  const { core, features, pinGate } = receiver
  const alert = createTestAlert()
  const website = {
    ...createTestItem('website', 'item'),
    url: `https://example.edu/${WEBSITE_PATH}`,
  }
  server.content = createSignageReply([website])
  features.signage.setLayerMounted(true)
  await receiver.resync()
  await clock.advance(MINUTE_MS)
  services.notifier.fire({ type: 'alert:new', alert, replacedAlertIds: [] })
  features.alerts.reportDrawn(alert.id)
  await pinGate.checkPin(TEST_PIN)
  for (let index = 0; index < 5; index += 1) await pinGate.checkPin(WRONG_PIN)
  const leakyText = `GET https://example.edu/${WEBSITE_PATH} with credential-1 revocation-token-1`
  core.log.error('Download failed', new Error(leakyText))
  core.enqueueReport({ type: 'crash', message: leakyText, stack: leakyText })

  await receiver.sendLogs()
  await clock.advance(MINUTE_MS)

  const uploads = server.requests.map(({ body }) => body).join('\n')
  for (const expectedText of ['signage_skip', 'alert_shown', 'crash', 'Download failed']) {
    expect(uploads).toContain(expectedText)
  }
  const { hash, salt } = core.syncStore.getState().response?.settings.adminPin ?? {}
  const secrets = [
    'credential-1',
    'revocation-token',
    'poll-token',
    TEST_PIN,
    WRONG_PIN,
    hash,
    salt,
  ]
  const screenContent = [alert.headline, alert.description, alert.instruction, 'staff-rota']
  expect([...secrets, ...screenContent].filter((text) => uploads.includes(text ?? ''))).toEqual([])
  const mirroringCode = features.statusStore.getState().mirroringCode ?? ''
  const logMessages = core.log.store.getState().entries.map(({ message }) => message)
  expect(logMessages.join()).not.toContain(mirroringCode)
})

test.each([
  ['at https://user:secret@example.edu:8443/a/b?key=1#c now', 'at https://example.edu:8443 now'],
  ['Authorization: Bearer abc.def', 'Authorization: Bearer [redacted]'],
  ['Sync completed in 84 ms', 'Sync completed in 84 ms'],
])('"%s" is logged as "%s"', (text, expected) => {
  expect(redactText(text, [])).toBe(expected)
})

test('the log keeps only its newest entries', async () => {
  const { log } = (await startPairedReceiver()).receiver.core

  for (let index = 1; index <= 2 * MAXIMUM_LOG_ENTRY_COUNT; index += 1) log.info(`Entry ${index}`)

  const { entries } = log.store.getState()
  expect(entries).toHaveLength(MAXIMUM_LOG_ENTRY_COUNT)
  expect(entries.at(-1)?.message).toBe(`Entry ${2 * MAXIMUM_LOG_ENTRY_COUNT}`)
})
