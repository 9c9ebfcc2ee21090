import { parseIceFragment, writeIceFragment, type IceFragment } from '@hallbeam/mirror-protocol'
import { FAKE_ANSWER } from '../../test/mirroring/fakeMirrorReceiver'
import {
  createDescription,
  getRefusal,
  getSessionId,
  HOST_CANDIDATE,
  startMirroring,
} from '../../test/mirroring/mirroringHarness'

const FRAGMENT_TYPE = 'application/trickle-ice-sdpfrag'
const TURN_SERVER = { urls: 'turn:turn.example.edu', username: 'name', credential: 'secret' }

function createFragment(usernameFragment = 'Send'): string {
  const fragment = parseIceFragment(createDescription({ usernameFragment })) as IceFragment
  return writeIceFragment({ ...fragment, candidates: [HOST_CANDIDATE] })
}

async function createSession() {
  const harness = startMirroring()
  const response = await harness.sendOffer()
  const sessionId = getSessionId(response)
  const sendPatch = (ifMatch?: string, body = createFragment(), contentType = FRAGMENT_TYPE) =>
    harness.sendRequest({
      method: 'PATCH',
      sessionId,
      headers: { 'content-type': contentType, 'if-match': ifMatch },
      body,
    })
  return { ...harness, response, sessionId, entityTag: response.headers.etag, sendPatch }
}

describe('RFC 9725, section 4.2: session set-up', () => {
  it('answers 201 with the SDP, a Location of 128 random bits and a strong ETag', async () => {
    const { response } = await createSession()
    expect(response).toEqual({
      status: 201,
      headers: {
        'content-type': 'application/sdp',
        location: expect.stringMatching(/^\/whip\/room204\/[0-9a-f]{32}$/),
        etag: expect.stringMatching(/^"\w+"$/),
      },
      body: FAKE_ANSWER,
    })
  })

  it.each([
    [415, { headers: { 'content-type': 'application/json' } }],
    [400, { body: 'not SDP' }],
    [422, { body: createDescription({ direction: 'recvonly' }) }],
    [422, { body: createDescription({ sections: ['video', 'video'] }) }],
  ])('refuses a bad offer with %i and changes nothing', async (expectedStatus, overrides) => {
    const { getState, sendOffer } = startMirroring({ mirroringMode: 'approval' })
    const state = getState()
    expect((await sendOffer(overrides)).status).toBe(expectedStatus)
    expect(getState()).toBe(state)
  })

  it('removes the session on DELETE, whatever its If-Match', async () => {
    const { receiver, sessionId, sendRequest } = await createSession()
    const request = { method: 'DELETE', sessionId, headers: { 'if-match': '"stale"' } } as const
    expect((await sendRequest(request)).status).toBe(200)
    expect(receiver.openOffers.size).toBe(0)
    expect((await sendRequest(request)).status).toBe(404)
  })

  it('does not let the code alone end a session', async () => {
    const { receiver, sendOffer } = await createSession()
    const response = await sendOffer({ method: 'DELETE', sessionId: '0'.repeat(32) })
    expect(getRefusal(response).code).toBe('session_not_found')
    expect(receiver.openOffers.size).toBe(1)
  })
})

describe('RFC 9725, section 4.3: PATCH', () => {
  it('answers trickled candidates with 204, no body and no ETag', async () => {
    const { receiver, entityTag, sendPatch } = await createSession()
    expect(await sendPatch(entityTag)).toEqual({ status: 204, headers: {}, body: '' })
    expect(receiver.addedCandidates).toEqual([HOST_CANDIDATE])
  })

  it('answers 428 without an entity tag and 412 for another one', async () => {
    const { receiver, sendPatch } = await createSession()
    expect((await sendPatch(undefined)).status).toBe(428)
    expect((await sendPatch('"stale"')).status).toBe(412)
    expect(receiver.addedCandidates).toEqual([])
  })

  it('refuses another content type and a malformed fragment', async () => {
    const { entityTag, sendPatch } = await createSession()
    expect((await sendPatch(entityTag, createFragment(), 'application/sdp')).status).toBe(415)
    expect((await sendPatch(entityTag, 'not a fragment')).status).toBe(400)
  })

  it.each(['*', '"*"'])('restarts ICE for new credentials and If-Match %s', async (ifMatch) => {
    const { entityTag, sendPatch } = await createSession()
    const { status, headers, body } = await sendPatch(ifMatch, createFragment('Next'))
    expect([status, headers['content-type']]).toEqual([200, FRAGMENT_TYPE])
    expect(parseIceFragment(body)?.usernameFragment).toBe('Anew')
    expect((await sendPatch(entityTag)).status).toBe(412)
    expect((await sendPatch(headers.etag, createFragment('Next'))).status).toBe(204)
  })

  it('keeps the existing ICE session when a restart fails', async () => {
    const { receiver, entityTag, sendPatch } = await createSession()
    receiver.isRefusing = true
    expect((await sendPatch('*', createFragment('Next'))).status).toBe(400)
    expect((await sendPatch(entityTag)).status).toBe(204)
  })
})

describe('RFC 9725, sections 4.6 and 4.7: TURN and authentication', () => {
  it('gives TURN credentials in Link to an admitted sender', async () => {
    const { headers } = await startMirroring().sendOffer({ iceServers: [TURN_SERVER] })
    expect(headers.link).toBe(
      '<turn:turn.example.edu>; rel="ice-server"; username="name"; credential="secret"',
    )
  })

  it('gives no TURN credentials for a wrong code', async () => {
    const { getWrongCode, sendOffer } = startMirroring()
    const response = await sendOffer({ code: getWrongCode(), iceServers: [TURN_SERVER] })
    expect(JSON.stringify(response)).not.toContain('secret')
  })

  it('challenges a request that has no bearer token', async () => {
    const response = await startMirroring().sendOffer({
      headers: { 'content-type': 'application/sdp' },
    })
    expect([response.status, response.headers['www-authenticate']]).toEqual([401, 'Bearer'])
  })
})
