import { expect, it } from 'vitest'
import { startWebhookScenario, syncAlerts, type TestWebhook } from '../../test/alertFixtures.js'
import { CAP_SENT_AT, createEmbeddingFeed, type CapOptions } from '../../test/capXml.js'
import { loadRelatedEntries, MAX_LINKED_MESSAGE_COUNT } from './ledgerRepository.js'

const MESSAGE_COUNT = MAX_LINKED_MESSAGE_COUNT + 20
const LATER_SENT_AT = CAP_SENT_AT + MESSAGE_COUNT

async function postMessages(
  webhook: TestWebhook,
  createMessage: (index: number) => CapOptions,
): Promise<void> {
  const messages = Array.from({ length: MESSAGE_COUNT }, (_, index) => ({
    sent: CAP_SENT_AT + index,
    ...createMessage(index),
  }))
  await webhook.post(createEmbeddingFeed(messages)).expect(200)
}

it('bounds the history of an identifier that a provider sends again and again', async () => {
  const { server, display, webhook } = await startWebhookScenario()
  await postMessages(webhook, () => ({ info: { responseType: 'AllClear' } }))

  await webhook.send({ sent: LATER_SENT_AT })

  expect(await syncAlerts(display)).toHaveLength(1)
  const entries = loadRelatedEntries(server.context.database, webhook.id, ['alert-1'])
  expect(entries.size).toBe(MAX_LINKED_MESSAGE_COUNT)
})

it('cancels every update in force, however many reference one alert', async () => {
  const { display, webhook } = await startWebhookScenario()
  await postMessages(webhook, (index) => ({
    identifier: `update-${index}`,
    msgType: 'Update',
    referencedIdentifiers: ['alert-1'],
    info: { area: `<areaDesc>Zone ${index}</areaDesc>` },
  }))
  expect(await syncAlerts(display)).toHaveLength(MESSAGE_COUNT)

  await webhook.send({ msgType: 'Cancel', sent: LATER_SENT_AT })

  expect(await syncAlerts(display)).toEqual([])
})
