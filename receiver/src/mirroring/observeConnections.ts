import type { DisplayStatusMessage, SenderMessage } from '@hallbeam/mirror-protocol'
import type { MirrorReceiver } from '../../modules/mirror-receiver'
import type { Unsubscribe } from '../platform/eventEmitter'
import type { SessionController } from './createSessionController'
import type { MirroringStore, SessionConnection } from './mirroringStore'

/** Passes the engine's events to admission and the store, and keeps each sender informed. */
export function observeConnections(
  receiver: MirrorReceiver,
  controller: SessionController,
  store: MirroringStore,
): Unsubscribe[] {
  const { dispatch } = controller

  function updateConnection(sessionId: string, changes: Partial<SessionConnection>): void {
    const { connections } = store.getState()
    const connection = connections[sessionId]
    if (!connection) return
    store.setState({ connections: { ...connections, [sessionId]: { ...connection, ...changes } } })
  }

  /** In approval mode only the remote decides, or one admitted sender could admit any other. */
  function canAnswerPrompt(sessionId: string): boolean {
    const { presenter, policy } = controller.getState()
    return presenter?.sessionId === sessionId && policy.mode === 'code'
  }

  function handleMessage(sessionId: string, message: SenderMessage): void {
    if (message.type === 'stop') dispatch({ type: 'end', sessionId, reason: 'sender_stop' })
    if (message.type === 'pause') updateConnection(sessionId, { isPaused: message.isPaused })
    if (message.type !== 'takeover_answer' || !canAnswerPrompt(sessionId)) return
    const { prompt } = store.getState()
    if (prompt?.promptId === message.promptId) {
      dispatch({
        type: 'prompt_answer',
        sessionId: prompt.sessionId,
        isAccepted: message.isAccepted,
      })
    }
  }

  function createStatus(sessionId: string): DisplayStatusMessage {
    const { code, lanUrl, presenter, prompt, isMuted } = store.getState()
    const takeoverPrompt = prompt && {
      promptId: prompt.promptId,
      senderName: prompt.sender.name,
      remainingMs: prompt.remainingSeconds * 1000,
    }
    return {
      type: 'display_status',
      isOnScreen: presenter?.sessionId === sessionId,
      code,
      lanUrl,
      isCoveredByAlert: isMuted,
      takeoverPrompt: canAnswerPrompt(sessionId) ? takeoverPrompt : null,
    }
  }

  function sendStatus(sessionId: string): void {
    receiver.sendMessage(sessionId, createStatus(sessionId))
  }

  return [
    receiver.onSession((_senderName, _platform, sessionId) =>
      dispatch({ type: 'first_frame', sessionId }),
    ),
    receiver.onSilence((sessionId) => dispatch({ type: 'end', sessionId, reason: 'timeout' })),
    receiver.onConnectionEvent((sessionId, event) => {
      switch (event.type) {
        case 'stream':
          return updateConnection(sessionId, { streamUrl: event.streamUrl })
        case 'interruption':
          return updateConnection(sessionId, { isInterrupted: event.isInterrupted })
        case 'channel_open':
          return sendStatus(sessionId)
        case 'message':
          return handleMessage(sessionId, event.message)
        case 'disconnect':
          return dispatch({ type: 'end', sessionId, reason: event.reason })
      }
    }),
    controller.onEffect((effect) => {
      const connections = { ...store.getState().connections }
      if (effect.type === 'connect') {
        connections[effect.sessionId] = { streamUrl: null, isPaused: false, isInterrupted: false }
      } else if (effect.type === 'disconnect') delete connections[effect.sessionId]
      else return
      store.setState({ connections })
    }),
    store.subscribe(({ connections }) => Object.keys(connections).forEach(sendStatus)),
  ]
}
