import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants'
import { z } from 'zod'
import type { DeviceClock } from '../platform/deviceClock'
import { createEventEmitter } from '../platform/eventEmitter'
import type { KeyValueStore } from '../platform/keyValueStore'
import { createJsonSlot } from '../storage/jsonSlot'
import type { Clock } from './clock'

/** No release of this app existed earlier. */
const EARLIEST_TIME_MS = Date.UTC(2026, 0, 1)
/** Long enough for a display that is unplugged over the summer. */
const MAXIMUM_DOWNTIME_MS = 120 * millisecondsInDay
const BACKWARD_TOLERANCE_MS = 5 * millisecondsInMinute
const SERVER_TOLERANCE_MS = 250

const checkpointSchema = z.object({ nowMs: z.number(), deviceOffsetMs: z.number() })

export interface CorrectedClock extends Clock {
  /** Resumes from the last checkpoint. */
  restore(): Promise<void>
  /** Stores the current time as the lower bound for the next start. */
  saveCheckpoint(): Promise<void>
  /** `requestStartMs` is the monotonic time at which the request for `serverTime` left. */
  applyServerTime(serverTime: string, requestStartMs: number): void
}

export function createCorrectedClock(device: DeviceClock, store: KeyValueStore): CorrectedClock {
  const checkpointSlot = createJsonSlot(store, 'clock', checkpointSchema)
  const adjustments = createEventEmitter<void>()
  let source: 'server' | 'device' | 'checkpoint' = 'checkpoint'
  let originMs = Math.max(device.getDeviceTimeMs(), EARLIEST_TIME_MS) - device.getMonotonicMs()
  let hasCheckpoint = false

  const getNowMs = (): number => Math.round(originMs + device.getMonotonicMs())

  function setTime(nowMs: number, newSource: typeof source): void {
    originMs = nowMs - device.getMonotonicMs()
    source = newSource
    adjustments.emit()
  }

  /** Adopts the first candidate that could have followed `lowerBoundMs`. */
  function adoptPlausibleTime(candidatesMs: number[], lowerBoundMs: number): void {
    const plausibleMs = candidatesMs.find(
      (timeMs) =>
        timeMs >= lowerBoundMs - BACKWARD_TOLERANCE_MS &&
        timeMs <= lowerBoundMs + MAXIMUM_DOWNTIME_MS,
    )
    if (plausibleMs !== undefined) setTime(Math.max(plausibleMs, lowerBoundMs), 'device')
  }

  return {
    getMonotonicMs: device.getMonotonicMs,
    setTimeout: device.setTimeout,
    setInterval: device.setInterval,
    getNowMs,
    isTrusted: () => source !== 'checkpoint',
    onAdjust: adjustments.subscribe,

    async restore() {
      const checkpoint = await checkpointSlot.read()
      if (!checkpoint) return
      hasCheckpoint = true
      setTime(checkpoint.nowMs, 'checkpoint')
      const deviceTimeMs = device.getDeviceTimeMs()
      adoptPlausibleTime([deviceTimeMs + checkpoint.deviceOffsetMs, deviceTimeMs], checkpoint.nowMs)
    },

    async saveCheckpoint() {
      // A checkpoint must descend from server time, or a wrong first boot would become the bound.
      if (!hasCheckpoint && source !== 'server') return
      // Android often sets its clock from the network some minutes after boot.
      if (source === 'checkpoint') adoptPlausibleTime([device.getDeviceTimeMs()], getNowMs())
      const nowMs = getNowMs()
      const deviceOffsetMs = source === 'checkpoint' ? 0 : nowMs - device.getDeviceTimeMs()
      await checkpointSlot.write({ nowMs, deviceOffsetMs })
    },

    applyServerTime(serverTime, requestStartMs) {
      // The server read its clock at an unknown moment of the round trip.
      const uncertaintyMs = (device.getMonotonicMs() - requestStartMs) / 2
      const estimateMs = Date.parse(serverTime) + uncertaintyMs
      const isConsistent = Math.abs(estimateMs - getNowMs()) <= uncertaintyMs + SERVER_TOLERANCE_MS
      if (source !== 'server' || !isConsistent) setTime(estimateMs, 'server')
    },
  }
}
