import { storeDisplayState } from '../devices/deviceRepository.js'
import { displayStateEventSchema, type DisplayStateEvent } from '../devices/telemetrySchemas.js'
import type { ServerContext } from '../platform/context.js'

/** Handles display:state. A burst of events costs one write, which stores the latest state. */
export function createStateListener(
  context: Pick<ServerContext, 'database' | 'clock' | 'logger' | 'writeBatcher'>,
  displayId: string,
): (payload: unknown) => void {
  const { database, clock, logger, writeBatcher } = context
  let pendingWrite: { state: DisplayStateEvent } | undefined

  return (payload) => {
    const state = displayStateEventSchema.safeParse(payload).data
    if (!state) return logger.debug({ displayId }, 'Ignored an invalid display:state payload')
    if (pendingWrite) {
      pendingWrite.state = state
      return
    }
    const write = { state }
    pendingWrite = write
    writeBatcher
      .enqueue(() => {
        pendingWrite = undefined
        storeDisplayState(database, clock.now(), displayId, write.state)
      })
      .catch((error: unknown) => {
        pendingWrite = undefined
        logger.error({ err: error }, 'Storing a display state failed')
      })
  }
}
