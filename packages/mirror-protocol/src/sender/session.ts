import {
  parseDisplayMessage,
  type DisplayStatusMessage,
  type SenderMessage,
} from '../channelMessages'
import { FIRST_FRAME_TIMEOUT_MS, SILENCE_TIMEOUT_MS } from '../whip'
import { getConnectionQuality } from './connectionQuality'
import { startIceSignalling } from './iceSignalling'
import type { OutboundPeer } from './outboundPeer'
import type { Outcome } from './outcome'
import type { Presentation } from './state'
import { deleteResource, type WhipResource } from './whipClient'

const MONITOR_INTERVAL_MS = 2000
/** Closing the connection at once could discard the `stop` message. */
const CLOSE_DELAY_MS = 1000

export interface SessionListener {
  onStatus(status: DisplayStatusMessage): void
  onHealth(health: Partial<Pick<Presentation, 'isReconnecting' | 'quality'>>): void
  /** Called at most once, and never after `stop`. */
  onEnd(outcome: Outcome): void
}

export interface Session {
  sendMessage(message: SenderMessage): void
  stop(): void
}

/** Runs an admitted session until either end stops it or the connection is lost. */
export function startSession(
  peer: OutboundPeer,
  resource: WhipResource,
  listener: SessionListener,
): Session {
  const { connection, channel } = peer
  const iceSignalling = startIceSignalling(peer, resource)
  let isOver = false
  let hasConnected = false
  let isOnScreen = false
  let isRestarting = false
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined

  const firstFrameTimer = setTimeout(failSession, FIRST_FRAME_TIMEOUT_MS)
  const monitorTimer = setInterval(() => {
    void (reconnectTimer === undefined ? reportQuality() : restartIce())
  }, MONITOR_INTERVAL_MS)

  function clearTimers(): void {
    clearTimeout(firstFrameTimer)
    clearTimeout(reconnectTimer)
    clearInterval(monitorTimer)
  }

  function endSession(outcome: Outcome): void {
    connection.close()
    if (isOver) return
    isOver = true
    clearTimers()
    listener.onEnd(outcome)
  }

  function failSession(): void {
    if (!isOver) deleteResource(resource.url)
    if (isOnScreen) endSession('timeout')
    else endSession(hasConnected ? 'no_picture' : 'no_network_path')
  }

  async function reportQuality(): Promise<void> {
    const report = await connection.getStats().catch(() => null)
    if (report && !isOver) listener.onHealth({ quality: getConnectionQuality(report) })
  }

  // A failed restart is repeated by the monitor until the reconnect timer ends the session.
  async function restartIce(): Promise<void> {
    if (isRestarting) return
    isRestarting = true
    await iceSignalling.restartIce().catch(() => undefined)
    isRestarting = false
  }

  function sendMessage(message: SenderMessage): void {
    if (channel.readyState === 'open') channel.send(JSON.stringify(message))
  }

  connection.onconnectionstatechange = () => {
    const { connectionState } = connection
    if (isOver) return
    if (connectionState === 'connected') {
      hasConnected = true
      clearTimeout(reconnectTimer)
      reconnectTimer = undefined
      listener.onHealth({ isReconnecting: false })
    } else if (connectionState === 'disconnected' && hasConnected) {
      reconnectTimer ??= setTimeout(failSession, SILENCE_TIMEOUT_MS)
      listener.onHealth({ isReconnecting: true })
      void restartIce()
    } else if (connectionState === 'failed' && hasConnected) {
      // Before the first connection, a candidate that is still being trickled can revive ICE.
      failSession()
    }
  }

  channel.onmessage = ({ data }) => {
    const message = parseDisplayMessage(data)
    if (message?.type === 'session_ended') {
      endSession(message.reason === 'timeout' && !isOnScreen ? 'no_picture' : message.reason)
    } else if (message && !isOver) {
      if (message.isOnScreen && !isOnScreen) {
        isOnScreen = true
        clearTimeout(firstFrameTimer)
        void peer.removeBitrateLimit()
      }
      listener.onStatus(message)
    }
  }
  channel.onclose = failSession

  peer.applyAnswer(resource).catch(() => {
    deleteResource(resource.url)
    endSession('error')
  })

  return {
    sendMessage,
    stop() {
      if (isOver) return
      isOver = true
      clearTimers()
      sendMessage({ type: 'stop' })
      deleteResource(resource.url)
      setTimeout(() => connection.close(), CLOSE_DELAY_MS)
    },
  }
}
