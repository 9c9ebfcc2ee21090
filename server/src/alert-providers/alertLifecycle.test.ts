import { describe, expect, it } from 'vitest'
import {
  linkWebhook,
  startWebhookScenario,
  syncAlerts,
  syncHeadlines,
} from '../../test/alertFixtures.js'
import { CAP_SENT_AT, type CapOptions } from '../../test/capXml.js'
import { waitForEvent } from '../../test/sockets.js'
import type { AlertNewEvent } from '../alerts/displayAlertSchemas.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../platform/clock.js'

/** A message whose headline is its identifier, sent `minuteOffset` after the first one. */
function createMessage(
  msgType: string,
  identifier: string,
  minuteOffset: number,
  ...referencedIdentifiers: string[]
): CapOptions {
  const sent = CAP_SENT_AT + minuteOffset * MINUTE_MS
  return { msgType, identifier, sent, referencedIdentifiers, info: { headline: identifier } }
}

const ALERT = createMessage('Alert', 'A', 0)
const UPDATE = createMessage('Update', 'U1', 1, 'A')
const CANCEL = createMessage('Cancel', 'C', 5, 'A')

describe('what remains on the display', () => {
  it.each<[string, CapOptions[], string[]]>([
    ['an update replaces its alert', [ALERT, UPDATE], ['U1']],
    ['an update of an unknown alert stands alone', [UPDATE], ['U1']],
    [
      'an update of the same second replaces its alert',
      [ALERT, createMessage('Update', 'U1', 0, 'A')],
      ['U1'],
    ],
    [
      'a later message with the same identifier replaces the earlier',
      [ALERT, { ...createMessage('Alert', 'A', 1), info: { headline: 'Later' } }],
      ['Later'],
    ],
    [
      'another sender’s identifier is unrelated',
      [ALERT, { ...createMessage('Alert', 'A', 1), sender: 'other' }],
      ['A', 'A'],
    ],
    [
      'updates that reference only the original replace each other',
      [ALERT, UPDATE, createMessage('Update', 'U2', 2, 'A')],
      ['U2'],
    ],
    [
      'updates for different areas both stay',
      [
        ALERT,
        UPDATE,
        {
          ...createMessage('Update', 'U2', 2, 'A'),
          info: { headline: 'U2', area: '<areaDesc>West</areaDesc>' },
        },
      ],
      ['U1', 'U2'],
    ],
    ['a message never ends itself', [createMessage('Update', 'A', 0, 'A')], ['A']],
    [
      'simultaneous updates of each other both stay',
      [createMessage('Update', 'X', 0, 'Y'), createMessage('Update', 'Y', 0, 'X')],
      ['X', 'Y'],
    ],
    [
      'a cancellation ends what it references',
      [ALERT, createMessage('Alert', 'B', 0), CANCEL],
      ['B'],
    ],
    [
      'a cancellation ends all updates',
      [ALERT, UPDATE, createMessage('Update', 'U2', 2, 'U1'), CANCEL],
      [],
    ],
    [
      'a cancellation without references ends its own identifier',
      [ALERT, UPDATE, createMessage('Cancel', 'A', 5)],
      [],
    ],
    [
      'an all-clear is a cancellation',
      [ALERT, { ...UPDATE, info: { responseType: 'AllClear' } }],
      [],
    ],
    [
      'a cancellation spares a message that was sent later',
      [ALERT, CANCEL, createMessage('Update', 'U2', 6, 'A')],
      ['U2'],
    ],
    ['a drill cannot cancel an actual alert', [ALERT, { ...CANCEL, status: 'Exercise' }], ['A']],
    ['a test cannot cancel an actual alert', [ALERT, { ...CANCEL, status: 'Test' }], ['A']],
    [
      'a test does not mask an actual alert with the same fields',
      [{ ...ALERT, status: 'Test' }, ALERT],
      ['A'],
    ],
    ['a duplicate is ignored', [ALERT, ALERT], ['A']],
  ])('%s, in either order', async (_rule, messages, expectedHeadlines) => {
    for (const orderedMessages of [messages, messages.toReversed()]) {
      const { display, webhook } = await startWebhookScenario()
      for (const message of orderedMessages) await webhook.send(message)
      expect(await syncHeadlines(display)).toEqual(expectedHeadlines)
    }
  })

  it('does not let one link cancel another link’s alert', async () => {
    const scenario = await startWebhookScenario()
    await scenario.webhook.send(ALERT)
    await (await linkWebhook(scenario)).send(CANCEL)
    expect(await syncHeadlines(scenario.display)).toEqual(['A'])
  })
})

describe('socket events', () => {
  it('names the replaced alert in an update, and keeps the chain', async () => {
    const { server, display, webhook } = await startWebhookScenario()
    await webhook.send(ALERT)
    const [original] = await syncAlerts(display)
    const received = waitForEvent(await server.connectDisplay(display), 'alert:new')

    await webhook.send(UPDATE)

    expect(await received).toMatchObject({
      alert: { headline: 'U1', chainId: original?.chainId },
      replacedAlertIds: [original?.id],
    })
  })

  it('starts a new chain when an identifier is reused after its alert ended', async () => {
    const { display, webhook } = await startWebhookScenario()
    await webhook.send(ALERT)
    const [first] = await syncAlerts(display)
    await webhook.send(CANCEL)
    await webhook.send(createMessage('Alert', 'A', 30))
    const [second] = await syncAlerts(display)
    expect(second?.chainId).toEqual(expect.any(String))
    expect(second?.chainId).not.toBe(first?.chainId)
  })

  it('announces a cancellation', async () => {
    const { server, display, webhook } = await startWebhookScenario()
    const { alertId } = await webhook.send(ALERT)
    const received = waitForEvent(await server.connectDisplay(display), 'alert:cancel')
    await webhook.send(CANCEL)
    expect(await received).toEqual({ alertIds: [alertId] })
  })
})

describe('timing', () => {
  it('holds an alert back until its effective time', async () => {
    const { server, display, webhook } = await startWebhookScenario()
    const received = waitForEvent<AlertNewEvent>(await server.connectDisplay(display), 'alert:new')

    const { outcome, alertId } = await webhook.send({
      info: { effective: server.clock.now() + HOUR_MS },
    })
    expect(outcome).toBe('scheduled')
    expect(await syncAlerts(display)).toEqual([])

    server.clock.advance(HOUR_MS)
    expect((await received).alert.id).toBe(alertId)
    expect(await syncAlerts(display)).toHaveLength(1)
  })

  it('clears an alert at its expiry', async () => {
    const { server, display, webhook } = await startWebhookScenario()
    const { alertId } = await webhook.send({ info: { expires: server.clock.now() + MINUTE_MS } })
    const received = waitForEvent(await server.connectDisplay(display), 'alert:cancel')

    server.clock.advance(MINUTE_MS)

    expect(await syncAlerts(display)).toEqual([])
    expect(await received).toEqual({ alertIds: [alertId] })
  })

  it.each([
    [{}, DAY_MS],
    [{ defaultDurationMinutes: 30 }, 30 * MINUTE_MS],
  ])(
    'gives a message without an expiry the duration of the link %j',
    async (settings, durationMs) => {
      const { server, display, webhook } = await startWebhookScenario(settings)
      await webhook.send()
      expect(await syncAlerts(display)).toMatchObject([
        { expiresAt: new Date(server.clock.now() + durationMs).toISOString() },
      ])
    },
  )

  it('keeps showing an alert when the server’s clock steps back', async () => {
    const { server, display, webhook } = await startWebhookScenario()
    await webhook.send(ALERT)
    server.clock.advance(-MINUTE_MS)
    expect(await syncHeadlines(display)).toEqual(['A'])
  })
})

describe('filters and flags', () => {
  it.each([
    ['Moderate', 'filtered'],
    ['Severe', 'shown'],
    ['Unknown', 'shown'],
  ])('gives a %s alert the outcome %s on a link for severe ones', async (severity, outcome) => {
    const { webhook } = await startWebhookScenario({ minimumSeverity: 'severe' })
    expect(await webhook.send({ info: { severity } })).toMatchObject({ outcome })
  })

  it('applies the references of a filtered update', async () => {
    const { display, webhook } = await startWebhookScenario({ minimumSeverity: 'severe' })
    await webhook.send(ALERT)
    await webhook.send({ ...UPDATE, info: { severity: 'Minor' } })
    expect(await syncAlerts(display)).toEqual([])
  })

  it.each<[string, CapOptions[], object]>([
    ['marks an Exercise as a drill', [{ status: 'Exercise' }], { isExercise: true }],
    ['silences an alert by keyword', [{ info: { event: 'LOCK DOWN' } }], { isSilent: true }],
    [
      'silences an alert by parameter',
      [{ info: { parameter: '<valueName>silent</valueName><value>true</value>' } }],
      { isSilent: true },
    ],
    [
      'keeps the update of a silent alert silent',
      [{ ...ALERT, info: { event: 'Lockdown' } }, UPDATE],
      { isSilent: true },
    ],
    [
      'sounds a reused identifier after a silent alert was cancelled',
      [{ ...ALERT, info: { event: 'Lockdown' } }, CANCEL, createMessage('Alert', 'A', 30)],
      { isSilent: false },
    ],
  ])('%s', async (_rule, messages, expectedAlert) => {
    const { display, webhook } = await startWebhookScenario()
    for (const message of messages) await webhook.send(message)
    expect(await syncAlerts(display)).toMatchObject([expectedAlert])
  })
})
