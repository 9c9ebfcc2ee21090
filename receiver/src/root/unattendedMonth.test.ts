import fc from 'fast-check'
import { createTestAlert } from '../../test/alerts/testAlert'
import { startPairedReceiver, type ReceiverHarness } from '../../test/receiverHarness'
import { createSignageReply, createTestItem } from '../../test/signage/testPlaylist'
import { NETWORK_FAULTS, type NetworkFault } from '../../test/simulatedServer'

const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS
const YEAR_MS = 365 * 24 * HOUR_MS
const DAY_COUNT = 30
const EARLIER_ALERT_COUNT = 250
/** Each day has this many incidents, then a quiet night in which the display must recover. */
const INCIDENTS_PER_DAY = 5
const INCIDENT_SLOT_MS = 4 * HOUR_MS
const NIGHT_MS = 24 * HOUR_MS - INCIDENTS_PER_DAY * INCIDENT_SLOT_MS
/** Stored numbers, such as the clock offset, vary in their digit count. */
const STORAGE_TOLERANCE_CHARACTERS = 100

const incidentArbitrary = fc.record({
  fault: fc.constantFrom(...(Object.keys(NETWORK_FAULTS) as NetworkFault[]), 'lostReply' as const),
  faultDurationMs: fc.integer({ min: 1, max: 200 }).map((minutes) => minutes * MINUTE_MS),
  clockErrorMs: fc.constantFrom(0, 0, -57 * YEAR_MS, 13 * YEAR_MS, -3 * HOUR_MS, 40 * 24 * HOUR_MS),
  restartMoment: fc.constantFrom('never', 'never', 'never', 'duringFault', 'afterFault'),
})

type Incident = typeof incidentArbitrary extends fc.Arbitrary<infer Value> ? Value : never

function measureFootprint({ clock, device, receiver }: ReceiverHarness) {
  const storedEntries = [...device.keyValueStore.entries, ...device.secureStore.entries]
  return {
    timerCount: clock.getTimerCount(),
    observerCount: receiver.core.syncObservers.size,
    storedCharacterCount: storedEntries.flat().join('').length,
  }
}

/** Fills the bounded history of ended alerts, so that any later growth is a leak. */
async function fillAlertHistory({ clock, services }: ReceiverHarness): Promise<void> {
  for (let index = 0; index < EARLIER_ALERT_COUNT; index += 1) {
    const alert = createTestAlert({ id: `historic-${String(index).padStart(3, '0')}` })
    services.notifier.fire({ type: 'alert:new', alert, replacedAlertIds: [] })
    await clock.advance(MINUTE_MS)
    services.notifier.fire({ type: 'alert:cancel', alertIds: [alert.id] })
  }
}

/** The dashboard changes the display, and an alert is sent, while the fault hides both from it. */
async function runIncident(harness: ReceiverHarness, incident: Incident, name: string) {
  const { clock, device, server } = harness
  await harness.setFault(incident.fault)
  device.clockErrorMs = incident.clockErrorMs
  const expiresAt = new Date(clock.getNowMs() + incident.faultDurationMs + 20 * MINUTE_MS)
  const alert = createTestAlert({ id: name, expiresAt: expiresAt.toISOString() })
  const signage = createSignageReply([createTestItem('image', name)])
  server.content = { ...signage, display: { name }, activeAlerts: [alert] }
  harness.receiver.core.enqueueReport({ type: 'app_event', name: 'incident', detail: name })

  if (incident.restartMoment === 'duringFault') await harness.restart()
  await clock.advance(incident.faultDurationMs)
  await harness.setFault(null)
  if (incident.restartMoment === 'afterFault') await harness.restart()
  await clock.advance(MINUTE_MS)
  expect(harness.receiver.features.alerts.store.getState().currentAlert?.id).toBe(name)

  await clock.advance(20 * MINUTE_MS)
  expect(harness.receiver.core.displayStateStore.getState().state).toBe('idle')
  server.content.activeAlerts = []
  await clock.advance(INCIDENT_SLOT_MS - incident.faultDurationMs - 21 * MINUTE_MS)
}

test('30 days of outages, portals, errors, clock jumps and restarts end paired, in sync and no larger', async () => {
  const incidents = fc.sample(incidentArbitrary, {
    seed: 1,
    numRuns: DAY_COUNT * INCIDENTS_PER_DAY,
  })
  const names = incidents.map((_incident, index) => `incident-${String(index).padStart(3, '0')}`)
  const harness = await startPairedReceiver()
  await fillAlertHistory(harness)
  const footprints: ReturnType<typeof measureFootprint>[] = []

  for (const [index, incident] of incidents.entries()) {
    await runIncident(harness, incident, names[index] ?? '')
    if ((index + 1) % INCIDENTS_PER_DAY > 0) continue
    await harness.clock.advance(NIGHT_MS)
    await harness.receiver.resync()
    footprints.push(measureFootprint(harness))
    harness.server.requests = []
  }

  const { core } = harness.receiver
  expect(harness.getPhase()).toBe('paired')
  expect(core.syncStore.getState().response?.display.name).toBe(names.at(-1))
  expect(Math.abs(core.clock.getNowMs() - harness.clock.getNowMs())).toBeLessThan(1000)
  const deliveredNames = [...harness.server.reports.values()].flatMap((report) =>
    report.type === 'app_event' && report.name === 'incident' ? [report.detail] : [],
  )
  expect(deliveredNames).toEqual(names)
  expect(core.reportQueue.listReports()).toEqual([])

  const getPeak = (key: keyof (typeof footprints)[number], from: number, to?: number): number =>
    Math.max(...footprints.slice(from, to).map((footprint) => footprint[key]))
  expect(getPeak('timerCount', 3)).toBeLessThanOrEqual(getPeak('timerCount', 0, 3))
  expect(getPeak('observerCount', 3)).toBeLessThanOrEqual(getPeak('observerCount', 0, 3))
  expect(getPeak('storedCharacterCount', 3)).toBeLessThanOrEqual(
    getPeak('storedCharacterCount', 0, 3) + STORAGE_TOLERANCE_CHARACTERS,
  )
}, 600_000)
