import fc from 'fast-check'
import { expect, it, vi } from 'vitest'
import { linkWebhook, startAlertScenario } from '../../test/alertFixtures.js'
import { CAP_SENT_AT, createEmbeddingFeed, type CapOptions } from '../../test/capXml.js'
import { listOpenProviderAlerts } from '../alerts/alertRepository.js'
import type { AlertCancelEvent, AlertNewEvent } from '../alerts/displayAlertSchemas.js'
import { parseCapDocument } from '../cap/parseCapDocument.js'
import { MINUTE_MS } from '../platform/clock.js'
import { ingestMessages } from './ingestMessages.js'
import { deleteProvider, findProvider, upsertProvider } from './providerRepository.js'

const identifierArbitrary = fc.constantFrom('A', 'B', 'C', 'D')

// Few identifiers and times, so that chains, forks, cycles and ties are frequent.
const messagesArbitrary = fc
  .uniqueArray(
    fc.record({
      identifier: identifierArbitrary,
      sent: fc.nat(3).map((minuteOffset) => CAP_SENT_AT + minuteOffset * MINUTE_MS),
      msgType: fc.constantFrom('Alert', 'Alert', 'Update', 'Update', 'Cancel'),
      status: fc.constantFrom('Actual', 'Actual', 'Actual', 'Exercise'),
      referencedIdentifiers: fc.uniqueArray(identifierArbitrary, { maxLength: 2 }),
      info: fc.record({
        severity: fc.constantFrom('Minor', 'Severe', 'Extreme'),
        event: fc.constantFrom('Storm', 'Storm', 'Lockdown'),
        urgency: fc.constantFrom('Immediate', 'Immediate', 'Immediate', 'Past'),
      }),
    }),
    {
      minLength: 2,
      maxLength: 8,
      selector: ({ identifier, sent, msgType, status }) =>
        [identifier, sent, msgType, status].join(),
    },
  )
  .map((messages): CapOptions[] =>
    messages.map((message, index) => ({
      ...message,
      info: { ...message.info, headline: `Message ${index}` },
    })),
  )

/** The messages in their original order, and shuffled with repetitions. */
const ordersArbitrary = messagesArbitrary.chain((messages) =>
  fc.array(fc.constantFrom(...messages), { maxLength: 4 }).chain((repeats) => {
    const deliveries = [...messages, ...repeats]
    return fc.tuple(
      fc.constant(messages),
      fc.shuffledSubarray(deliveries, { minLength: deliveries.length }),
    )
  }),
)

it('ends in the same state, on the server and on a display, for any order, repetition and batching', async () => {
  const scenario = await startAlertScenario()
  const { context } = scenario.server
  const { database, clock } = context
  const provider = findProvider(
    database,
    (await linkWebhook(scenario, { minimumSeverity: 'severe' })).id,
  )
  if (!provider) throw new Error('Expected the provider to exist')
  const emitSpy = vi.spyOn(context.displayGateway, 'emitToOrganization')

  const replayEvents = (): string[] => {
    const shownAlerts = new Map<string, string>()
    for (const [, , payload] of emitSpy.mock.calls) {
      const event = payload as AlertNewEvent | AlertCancelEvent
      for (const id of 'alert' in event ? event.replacedAlertIds : event.alertIds)
        shownAlerts.delete(id)
      if ('alert' in event)
        shownAlerts.set(event.alert.id, `${event.alert.headline} ${event.alert.isSilent}`)
    }
    return [...shownAlerts.values()].sort()
  }

  const applyBatches = async (batches: CapOptions[][]): Promise<string[]> => {
    database.exec('DELETE FROM alerts')
    deleteProvider(database, provider.id)
    upsertProvider(database, provider, clock.now())
    emitSpy.mockClear()
    for (const batch of batches) {
      const result = parseCapDocument({ body: Buffer.from(createEmbeddingFeed(batch)) })
      if (!result.isValid) throw new Error(result.reason)
      await ingestMessages(context, provider, result.document.messages)
    }
    const alerts = listOpenProviderAlerts(database, provider.id, clock.now())
    const state = alerts.map(({ headline, isSilent }) => `${headline} ${isSilent}`).sort()
    expect(replayEvents()).toEqual(state)
    return state
  }

  await fc.assert(
    fc.asyncProperty(ordersArbitrary, async ([messages, deliveries]) => {
      const expectedState = await applyBatches(messages.map((message) => [message]))
      expect(await applyBatches(deliveries.map((message) => [message]))).toEqual(expectedState)
      expect(await applyBatches([deliveries])).toEqual(expectedState)
    }),
    { seed: 20270111, numRuns: 200 },
  )
})
