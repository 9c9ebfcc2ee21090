import { expect, test, vi } from 'vitest'
import {
  createRefusal,
  neverRespond,
  respondAsIdleDisplay,
  type Responder,
} from './test/fakeNetwork'
import { createTestSender, LAN_URL, SERVER_URL, TARGET } from './test/testSender'

const KNOWN_TARGET = { ...TARGET, lanUrl: LAN_URL }

function setUpRoutes(respondAsServer: Responder, respondAsLan: Responder = respondAsIdleDisplay) {
  const testSender = createTestSender()
  const { network } = testSender
  network.respond = (request) =>
    request.url.origin === LAN_URL ? respondAsLan(request) : respondAsServer(request)
  const listOfferOrigins = () => network.listRequests('POST').map(({ url }) => url.origin)
  return { ...testSender, listOfferOrigins }
}

test('the LAN is left alone while the server answers', async () => {
  const { sender, network } = setUpRoutes(respondAsIdleDisplay)

  await sender.start(KNOWN_TARGET, '4827')

  expect(new Set(network.requests.map(({ url }) => url.origin))).toEqual(new Set([SERVER_URL]))
})

test.each([
  ['refuses the connection', () => Promise.reject(new TypeError())],
  ['has lost the display', () => createRefusal(503, 'display_offline')],
  ['never replies', neverRespond],
])('the offer goes over the LAN when the server %s', async (_name, respondAsServer) => {
  const { sender, device, listOfferOrigins } = setUpRoutes(respondAsServer)

  void sender.start(KNOWN_TARGET, '4827')
  await vi.advanceTimersByTimeAsync(3000)

  expect(listOfferOrigins().at(-1)).toBe(LAN_URL)
  expect(device.peer.calls).toContain('setRemoteDescription')
})

test('a code that the server refused is not tried again on the LAN', async () => {
  const { sender, listOfferOrigins } = setUpRoutes((request) =>
    request.method === 'POST' ? createRefusal(401, 'wrong_code') : respondAsIdleDisplay(request),
  )

  await sender.start(KNOWN_TARGET, '0000')

  expect(listOfferOrigins()).toEqual([SERVER_URL])
})

test('the code is not sent to a LAN address that now belongs to another display', async () => {
  const { sender, getState, listOfferOrigins } = setUpRoutes(
    () => Promise.reject(new TypeError()),
    () => createRefusal(404, 'display_not_found'),
  )

  await sender.start(KNOWN_TARGET, '4827')

  expect(listOfferOrigins()).toEqual([SERVER_URL])
  expect(getState()).toMatchObject({ outcome: 'server_unreachable' })
})

test('a slow server is not abandoned for a LAN address that cannot be reached', async () => {
  const { sender, getState } = setUpRoutes(neverRespond, neverRespond)

  void sender.start(KNOWN_TARGET, '4827')
  await vi.advanceTimersByTimeAsync(14_000)

  expect(getState().phase).toBe('connecting')
})

test('a display that has no usable server is reached over the LAN alone', async () => {
  const { sender, listOfferOrigins } = setUpRoutes(neverRespond)

  await sender.start({ ...KNOWN_TARGET, serverUrl: null }, '4827')

  expect(listOfferOrigins()).toEqual([LAN_URL])
})
