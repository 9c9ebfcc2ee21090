import { createHmac } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { waitForEvent } from '../../test/sockets.js'
import { startTestServer } from '../../test/testServer.js'
import type { Environment } from '../platform/settings.js'
import { MAX_WHIP_BODY_BYTES, type WhipRequest, type WhipResponse } from './schemas.js'
import { TURN_CREDENTIAL_LIFETIME_SECONDS } from './turnCredentials.js'
import { OFFERS_PER_MINUTE } from './whipRelay.js'

const SCHOOL_ADDRESS = '203.0.113.7'
const HOME_ADDRESS = '198.51.100.4'
const ANSWER: WhipResponse = {
  status: 201,
  headers: { 'content-type': 'application/sdp', location: '/whip/room204/abc', etag: '"1"' },
  body: 'v=0\r\n',
}

/** Connects a display that records each request and acknowledges it with `reply`, unless null. */
async function startRelay(reply: object | null = ANSWER, environment: Environment = {}) {
  const server = await startTestServer({ environment: { TRUST_PROXY: 'loopback', ...environment } })
  const organization = server.createOrganization()
  const display = await server.pairDisplay(organization)
  const socket = await server.connectDisplay(display, { 'X-Forwarded-For': SCHOOL_ADDRESS })
  const requests: WhipRequest[] = []
  socket.on('whip:request', (request: WhipRequest, acknowledge: (value: object) => void) => {
    requests.push(request)
    if (reply) acknowledge(reply)
  })
  const postOffer = (path = '/whip/room204', address = SCHOOL_ADDRESS, body = 'v=0\r\n') =>
    server.request
      .post(path)
      .set({ 'X-Forwarded-For': address, Authorization: 'Bearer 4827' })
      .type('application/sdp')
      .buffer(true)
      .send(body)
  return { server, organization, socket, requests, postOffer }
}

describe('the WHIP relay', () => {
  it('forwards an offer to the named display and returns its answer', async () => {
    const { requests, postOffer } = await startRelay()
    const response = await postOffer('/whip/R%C3%B3%C3%B3m-204?senderName=Lectern').expect(201)
    expect(response.text).toBe(ANSWER.body)
    expect(response.headers).toMatchObject({ ...ANSWER.headers, 'content-length': '5' })
    expect(response.headers['access-control-expose-headers']).toContain('Location,ETag,Link')
    expect(requests).toEqual([
      {
        method: 'POST',
        requestId: response.headers['x-request-id'],
        query: { senderName: 'Lectern' },
        headers: { authorization: 'Bearer 4827', 'content-type': 'application/sdp' },
        body: 'v=0\r\n',
        isOffSite: false,
        iceServers: [],
      },
    ])
  })

  it('forwards PATCH and DELETE with their session ID, and adds no ETag', async () => {
    const { server, requests } = await startRelay({ status: 204, headers: {}, body: '' })
    const response = await server.request
      .patch('/whip/room204/abc')
      .set('If-Match', '"1"')
      .type('application/trickle-ice-sdpfrag')
      .send('a=mid:0')
    await server.request.delete('/whip/room204/abc')
    expect(response.headers.etag).toBeUndefined()
    expect(requests).toMatchObject([
      { method: 'PATCH', sessionId: 'abc', headers: { 'if-match': '"1"' }, body: 'a=mid:0' },
      { method: 'DELETE', sessionId: 'abc' },
    ])
  })

  it('marks a sender at another public address as off-site', async () => {
    const { requests, postOffer } = await startRelay()
    await postOffer(undefined, HOME_ADDRESS)
    expect(requests).toMatchObject([{ isOffSite: true }])
  })

  it('gives the display TURN credentials that coturn can verify', async () => {
    const secret = 'a-secret-for-this-test'
    const urls = 'turn:turn.example.edu'
    const relay = await startRelay(ANSWER, { TURN_URLS: urls, TURN_SECRET: secret })
    const { headers } = await relay.postOffer()
    const expiry = Math.floor(relay.server.clock.now() / 1000) + TURN_CREDENTIAL_LIFETIME_SECONDS
    const username = `${expiry}:${headers['x-request-id']}`
    const credential = createHmac('sha1', secret).update(username).digest('base64')
    expect(relay.requests[0]?.iceServers).toEqual([{ urls, username, credential }])
    expect(headers.link).toBeUndefined()
  })

  it('limits offers for each address and display', async () => {
    const { server, organization, postOffer } = await startRelay()
    await server.pairDisplay(organization, { name: 'Room 205' })
    for (let index = 0; index < OFFERS_PER_MINUTE; index++) await postOffer().expect(201)
    const { headers } = await postOffer().expect(429)
    expect(Number(headers['retry-after'])).toBeGreaterThan(0)
    await postOffer(undefined, HOME_ADDRESS).expect(201)
    await postOffer('/whip/room205').expect(503)
  })

  it('withdraws a held offer when its sender disconnects', async () => {
    const { socket, postOffer } = await startRelay(null)
    const offer = postOffer()
    offer.end(() => undefined)
    const { requestId } = await waitForEvent<WhipRequest>(socket, 'whip:request')
    offer.abort()
    expect(await waitForEvent(socket, 'whip:request')).toMatchObject({
      method: 'CANCEL',
      requestId,
    })
  })

  it('answers display_not_found for an unknown name', async () => {
    const { postOffer } = await startRelay()
    const { body } = await postOffer('/whip/room999').expect(404)
    expect(body.error.code).toBe('display_not_found')
  })

  it('answers display_offline when the display disconnects while holding the offer', async () => {
    const { socket, postOffer } = await startRelay(null)
    socket.once('whip:request', () => socket.close())
    const { body } = await postOffer().expect(503)
    expect(body.error.code).toBe('display_offline')
  })

  it('does not forward an oversized body or another content type', async () => {
    const { server, requests, postOffer } = await startRelay()
    await postOffer(undefined, undefined, 'x'.repeat(MAX_WHIP_BODY_BYTES + 1)).expect(413)
    await server.request.post('/whip/room204').send({ sdp: 'v=0' }).expect(415)
    expect(requests).toEqual([])
  })

  it.each([
    ['an HTML page', { ...ANSWER, headers: { 'content-type': 'text/html' } }],
    ['a redirect', { ...ANSWER, status: 307 }],
    ['a Location elsewhere', { ...ANSWER, headers: { location: 'https://other.example.com/' } }],
    ['a line break in a header', { ...ANSWER, headers: { etag: '"1"\r\nSet-Cookie: a=b' } }],
  ])('does not pass on %s from a display', async (_description, reply) => {
    const { postOffer } = await startRelay(reply)
    await postOffer().expect(502)
  })
})

describe('RFC 9725 on the server', () => {
  it('answers a preflight with 200 and Accept-Post (section 4.2)', async () => {
    const server = await startTestServer()
    const { headers } = await server.request
      .options('/whip/room204')
      .set({ Origin: 'https://client.example.com', 'Access-Control-Request-Method': 'POST' })
      .expect(200)
    expect(headers).toMatchObject({
      'accept-post': 'application/sdp',
      'access-control-allow-origin': '*',
      'access-control-allow-headers': 'Authorization,Content-Type,If-Match',
    })
  })

  it.each(['/whip/room204', '/whip/room204/abc'])(
    'answers GET %s with no content (section 4.1)',
    async (path) => {
      const server = await startTestServer()
      await server.request.get(path).expect(204, '')
    },
  )

  it('answers an unsupported method with 405 and Allow', async () => {
    const server = await startTestServer()
    await server.request.put('/whip/room204').expect(405).expect('Allow', 'GET, OPTIONS, POST')
  })
})
