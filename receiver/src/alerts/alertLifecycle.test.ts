import fc from 'fast-check'
import { startAlertHarness, type AlertHarness } from '../../test/alerts/alertHarness'
import { createTestAlert } from '../../test/alerts/testAlert'
import { createSyncResponse } from '../../test/syncResponse'
import type { AlertEvent } from './alertLedger'
import { getExpiryMs, SEVERITY_RANKS, type Alert } from './alertRules'

const chainId = fc.constantFrom('a', 'b', 'c')
const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('send' as const),
      chainId,
      severity: fc.constantFrom<Alert['severity']>('minor', 'severe', 'extreme'),
      isExercise: fc.boolean(),
      isSilent: fc.constantFrom(false, false, false, true),
      lifetimeMs: fc.integer({ min: 1000, max: 90_000 }),
    }),
  },
  fc.record({ type: fc.constant('cancel' as const), chainId }),
  fc.record({ type: fc.constant('advance' as const), durationMs: fc.nat(40_000) }),
  {
    weight: 5,
    arbitrary: fc.record({
      type: fc.constantFrom(
        'repeatEvent',
        'disconnect',
        'connect',
        'beginSync',
        'completeSync',
        'restart',
      ),
    }),
  },
)
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never

/** A server, an unreliable network and a display. Replies carry the state at their request's start. */
class Simulation {
  readonly serverAlerts = new Map<string, Alert>()
  readonly tonedKeys = new Set<string>()
  toneCount = 0
  isConnected = true
  /** True while the display has had every event since the start of its last completed sync. */
  isCurrent = true
  private alertCount = 0
  private deliveredEvents: AlertEvent[] = []
  private pendingSync: { deliverReply(): void; hasMissedEvent: boolean } | null = null

  constructor(public harness: AlertHarness) {}

  listActiveAlerts(): Alert[] {
    const nowMs = this.harness.context.clock.getNowMs()
    return [...this.serverAlerts.values()].filter((alert) => getExpiryMs(alert) > nowMs)
  }

  private emitEvent(event: AlertEvent): void {
    if (this.isConnected) {
      this.deliveredEvents.push(event)
      this.harness.context.notifier.fire(event)
      return
    }
    this.isCurrent = false
    this.deliveredEvents = []
    if (this.pendingSync) this.pendingSync.hasMissedEvent = true
  }

  async applyStep(step: Step): Promise<void> {
    const { context } = this.harness
    const previousIds = 'chainId' in step ? [this.serverAlerts.get(step.chainId)?.id ?? 'none'] : []
    switch (step.type) {
      case 'send': {
        const { type: _type, lifetimeMs, ...fields } = step
        const expiresAt = new Date(context.clock.getNowMs() + lifetimeMs).toISOString()
        const alert = createTestAlert({
          ...fields,
          id: `alert-${(this.alertCount += 1)}`,
          expiresAt,
        })
        this.serverAlerts.set(step.chainId, alert)
        this.tonedKeys.add(`${step.chainId} ${step.severity}`)
        return this.emitEvent({ type: 'alert:new', alert, replacedAlertIds: previousIds })
      }
      case 'cancel':
        this.serverAlerts.delete(step.chainId)
        return this.emitEvent({ type: 'alert:cancel', alertIds: previousIds })
      case 'repeatEvent':
        return this.deliveredEvents.slice(-3, -1).forEach(context.notifier.fire)
      case 'advance':
        return context.clock.advance(step.durationMs)
      case 'connect':
      case 'disconnect':
        this.isConnected = step.type === 'connect'
        return
      case 'beginSync': {
        if (this.pendingSync) return
        const reply = createSyncResponse({ activeAlerts: this.listActiveAlerts() })
        const completeSync = context.beginSync()
        this.pendingSync = { deliverReply: () => completeSync(reply), hasMissedEvent: false }
        return
      }
      case 'completeSync':
        this.pendingSync?.deliverReply()
        this.isCurrent = this.pendingSync ? !this.pendingSync.hasMissedEvent : this.isCurrent
        this.pendingSync = null
        return
      case 'restart':
        this.toneCount += this.harness.tonePlayer.playCount
        this.pendingSync = null
        this.harness = await this.harness.restart()
    }
  }
}

function expectDisplayToMatchServer(simulation: Simulation): void {
  const { feature, tonePlayer, getVisibleIds } = simulation.harness
  const activeAlerts = simulation.listActiveAlerts()
  const hasActualAlert = activeAlerts.some((alert) => !alert.isExercise)
  const expectedIds = activeAlerts
    .filter((alert) => alert.isExercise !== hasActualAlert)
    .map(({ id }) => id)
  const { alerts, currentAlert } = feature.store.getState()
  const ranks = alerts.map((alert) => SEVERITY_RANKS[alert.severity])

  expect(getVisibleIds().sort()).toEqual(expectedIds.sort())
  expect(ranks).toEqual([...ranks].sort((left, right) => right - left))
  expect(alerts.length > 0 ? alerts : [null]).toContain(currentAlert)
  if (activeAlerts.some((alert) => alert.isSilent)) expect(tonePlayer.isPlaying).toBe(false)
}

test('through lost events, repeats, slow syncs and restarts, the display follows the server', async () => {
  const recoverySteps = (['completeSync', 'connect', 'beginSync', 'completeSync'] as const).map(
    (type) => ({ type }),
  )
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    async (steps) => {
      const simulation = new Simulation(await startAlertHarness())

      for (const step of [...steps, ...recoverySteps]) {
        await simulation.applyStep(step)
        if (simulation.isCurrent) expectDisplayToMatchServer(simulation)
      }

      expect(simulation.isCurrent).toBe(true)
      const toneCount = simulation.toneCount + simulation.harness.tonePlayer.playCount
      expect(toneCount).toBeLessThanOrEqual(simulation.tonedKeys.size)
    },
  )

  await fc.assert(property, { seed: 5, numRuns: 200 })
}, 60_000)
