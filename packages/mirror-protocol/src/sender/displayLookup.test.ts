import { expect, test, vi } from 'vitest'
import { scheduleDisplayLookup } from './displayLookup'
import { createRefusal } from './test/fakeNetwork'
import { createTestSender, SERVER_URL } from './test/testSender'

test('only the name at which typing paused is looked up', async () => {
  const { network } = createTestSender()
  const display = { connectionName: 'Room 204', availability: 'ready' }
  network.respond = () => Response.json(display)
  const onResult = vi.fn()

  const cancelLookup = scheduleDisplayLookup(SERVER_URL, 'room', onResult)
  cancelLookup()
  scheduleDisplayLookup(SERVER_URL, 'room 204', onResult)
  await vi.runAllTimersAsync()

  expect(network.requests.map(({ url }) => url.pathname)).toEqual(['/presenter/displays/room204'])
  expect(onResult.mock.calls).toEqual([[display]])
})

test.each([
  [404, 'display_not_found', [[{ connectionName: 'Attic', availability: 'not_found' }]]],
  [429, 'rate_limited', []],
])('a %i %s reports %j', async (status, code, expectedCalls) => {
  const { network } = createTestSender()
  network.respond = () => createRefusal(status, code)
  const onResult = vi.fn()

  scheduleDisplayLookup(SERVER_URL, 'Attic', onResult)
  await vi.runAllTimersAsync()

  expect(onResult.mock.calls).toEqual(expectedCalls)
})
