import { expect, it } from 'vitest'
import { startAlertScenario } from '../../test/alertFixtures.js'
import type { TestUser } from '../../test/testServer.js'
import type { SavedAlertMessage } from './alertSchemas.js'

const PATH = '/admin/saved-alert-messages'

async function createMessage(user: TestUser, headline: string): Promise<SavedAlertMessage> {
  return (await user.request.post(PATH).send({ severity: 'severe', headline }).expect(201))
    .body as SavedAlertMessage
}

it('keeps a message in its position when it changes', async () => {
  const { administrator } = await startAlertScenario()
  const first = await createMessage(administrator, 'Shelter')
  const second = await createMessage(administrator, 'Evacuate')
  const changed = { ...first, headline: 'Take shelter', isSilent: true }
  await administrator.request.put(`${PATH}/${first.id}`).send(changed).expect(200)
  await administrator.request.get(PATH).expect(200, { items: [changed, second] })
})

it('says when a keyword makes a message silent', async () => {
  const { administrator } = await startAlertScenario()
  expect(await createMessage(administrator, 'Lockdown')).toMatchObject({
    isSilent: false,
    hasSilentKeyword: true,
  })
})

it('deletes a message', async () => {
  const { administrator } = await startAlertScenario()
  const { id } = await createMessage(administrator, 'Shelter')
  await administrator.request.delete(`${PATH}/${id}`).expect(204)
  await administrator.request.get(PATH).expect(200, { items: [] })
})

it('lets an alert sender read messages but not change them', async () => {
  const { server, organization, administrator } = await startAlertScenario()
  const message = await createMessage(administrator, 'Shelter')
  const sender = server.createUser({
    organizationId: organization.id,
    role: 'alert_sender',
    locations: ['North'],
  })
  await sender.request.get(PATH).expect(200, { items: [message] })
  await sender.request.put(`${PATH}/${message.id}`).send(message).expect(403)
})

it('refuses a 51st message', async () => {
  const { administrator } = await startAlertScenario()
  for (let index = 0; index < 50; index += 1) await createMessage(administrator, `Message ${index}`)
  await administrator.request.post(PATH).send({ severity: 'severe', headline: 'Extra' }).expect(409)
})
