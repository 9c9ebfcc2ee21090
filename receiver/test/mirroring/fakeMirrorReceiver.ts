import { parseIceFragment, type DisplayMessage, type IceFragment } from '@hallbeam/mirror-protocol'
import { createDescription } from '../../../packages/mirror-protocol/test/sdpSamples'
import type { ConnectionEvent, MirrorReceiver, SessionOffer } from '../../modules/mirror-receiver'
import { createEventEmitter } from '../../src/platform/eventEmitter'

export const FAKE_ANSWER = createDescription({ direction: 'recvonly', usernameFragment: 'Disp' })

export interface FakeMirrorReceiver extends MirrorReceiver {
  openOffers: Map<string, SessionOffer>
  audibleSessionId: string | null
  addedCandidates: string[]
  /** While set, WebRTC refuses every offer and ICE restart. */
  isRefusing: boolean
  getLastMessage(sessionId: string): DisplayMessage | undefined
  emitSession(sessionId: string): void
  emitSilence(sessionId: string): void
  emitConnectionEvent(sessionId: string, event: ConnectionEvent): void
}

export function createFakeMirrorReceiver(): FakeMirrorReceiver {
  const sessions = createEventEmitter<SessionOffer>()
  const silences = createEventEmitter<string>()
  const connectionEvents = createEventEmitter<[string, ConnectionEvent]>()
  const lastMessages = new Map<string, DisplayMessage>()

  const receiver: FakeMirrorReceiver = {
    openOffers: new Map(),
    audibleSessionId: null,
    addedCandidates: [],
    isRefusing: false,
    start: () => undefined,
    stop: () => receiver.openOffers.clear(),
    async openSession(offer) {
      receiver.openOffers.set(offer.sessionId, offer)
      if (receiver.isRefusing) throw new Error('The fake refuses this offer')
      const streamUrl = `stream of ${offer.sender.name}`
      receiver.emitConnectionEvent(offer.sessionId, { type: 'stream', streamUrl })
      return FAKE_ANSWER
    },
    async addCandidates(_sessionId, { candidates }) {
      receiver.addedCandidates.push(...candidates)
    },
    async restartIce() {
      if (receiver.isRefusing) throw new Error('The fake refuses this restart')
      return parseIceFragment(createDescription({ usernameFragment: 'Anew' })) as IceFragment
    },
    closeSession: (sessionId) => void receiver.openOffers.delete(sessionId),
    sendMessage(sessionId, message) {
      if (receiver.openOffers.has(sessionId)) lastMessages.set(sessionId, message)
    },
    setAudibleSession(sessionId) {
      receiver.audibleSessionId = sessionId
    },
    confirmFrame: (sessionId) => receiver.emitSession(sessionId),
    onSession: (listener) =>
      sessions.subscribe(({ sender, sessionId }) =>
        listener(sender.name, sender.platform, sessionId),
      ),
    onSilence: silences.subscribe,
    onConnectionEvent: (listener) => connectionEvents.subscribe((event) => listener(...event)),
    getLastMessage: (sessionId) => lastMessages.get(sessionId),
    emitSession(sessionId) {
      const offer = receiver.openOffers.get(sessionId)
      if (offer) sessions.emit(offer)
    },
    emitSilence: silences.emit,
    emitConnectionEvent: (sessionId, event) => connectionEvents.emit([sessionId, event]),
  }
  return receiver
}
