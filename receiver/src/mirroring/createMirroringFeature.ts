import type { MirroringPlatform } from '../platform/mirroring/mirroringPlatform'
import type { DisplayFeature, FeatureContext, ReadonlyStore } from '../root/featureContext'
import type { AdmissionPolicy } from './admission'
import { createCodeGate } from './createCodeGate'
import { createSessionController, type SessionController } from './createSessionController'
import { createWhipHandler } from './createWhipHandler'
import { createLanRouter } from './lan/createLanRouter'
import { startLanListener } from './lan/startLanListener'
import { createMirroringStore, type MirroringState } from './mirroringStore'
import { observeConnections } from './observeConnections'

export interface MirroringFeature extends DisplayFeature {
  store: ReadonlyStore<MirroringState>
  StreamView: MirroringPlatform['StreamView']
  answerPrompt(sessionId: string, isAccepted: boolean): void
  /** Ends the session that is on screen, for the remote or the dashboard. */
  endSession(): void
  confirmFrame(sessionId: string): void
}

export function createMirroringFeature(
  context: FeatureContext,
  platform: MirroringPlatform,
): MirroringFeature {
  const { clock, log, syncStore, displayStateStore } = context
  const { getRandomBytes, localNetwork, StreamView } = platform
  const store = createMirroringStore()
  const receiver = platform.createReceiver(clock)
  let running: { controller: SessionController; cleanups: (() => void)[] } | null = null

  function getPolicy(): AdmissionPolicy {
    const display = syncStore.getState().response?.display
    const { state, isBlocked } = displayStateStore.getState()
    return {
      mode: display?.mirroringMode ?? 'disabled',
      allowTakeover: display?.allowTakeover ?? false,
      isAlertActive: state === 'alerting',
      isBlocked,
    }
  }

  function getConnectionName(): string {
    return syncStore.getState().response?.display.connectionName ?? ''
  }

  function endSession(): void {
    const sessionId = store.getState().presenter?.sessionId
    if (sessionId) running?.controller.dispatch({ type: 'end', sessionId, reason: 'display_stop' })
  }

  function start(): void {
    if (running) return
    receiver.start()
    const codeGate = createCodeGate(store, clock, getRandomBytes)
    const controller = createSessionController(context, receiver, store, getPolicy())
    const updatePolicy = (): void => controller.dispatch({ type: 'policy', policy: getPolicy() })
    const handleWhipRequest = createWhipHandler({
      receiver,
      controller,
      codeGate,
      log,
      getRandomBytes,
      getConnectionName,
    })
    const lanRouter = createLanRouter(handleWhipRequest, clock, getConnectionName)
    const cleanups = [
      ...observeConnections(receiver, controller, store),
      controller.onEffect((effect) => {
        if (effect.type === 'session_ended') codeGate.reset()
      }),
      syncStore.subscribe(updatePolicy),
      displayStateStore.subscribe(updatePolicy),
      context.notifier.onMessage((message) => {
        if (message.type === 'display:end-session') endSession()
        if (message.type === 'whip:request') {
          void handleWhipRequest(message.request).then(message.respond)
        }
      }),
      startLanListener(context, localNetwork, store, lanRouter),
      codeGate.reset,
      receiver.stop,
    ]
    running = { controller, cleanups }
    store.setState({ engineStatus: 'running' })
  }

  function stop(): void {
    running?.controller.stop()
    running?.cleanups.forEach((cleanup) => cleanup())
    running = null
    store.setState({ engineStatus: 'stopped' })
  }

  return {
    store,
    StreamView,
    start,
    stop,
    // Mirroring persists nothing.
    clear: () => undefined,
    endSession,
    confirmFrame: receiver.confirmFrame,
    answerPrompt: (sessionId, isAccepted) =>
      running?.controller.dispatch({ type: 'prompt_answer', sessionId, isAccepted }),
  }
}
