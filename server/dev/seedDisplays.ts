import { randomUUID } from 'node:crypto'
import { storeDisplayState, storeHeartbeat } from '../src/devices/deviceRepository.js'
import { updateOrganization } from '../src/organizations/organizationRepository.js'
import { claimDisplay } from '../src/pairing/claimDisplay.js'
import { issuePairingCode } from '../src/pairing/pairingCodes.js'
import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoTime } from '../src/platform/clock.js'
import type { ServerContext } from '../src/platform/context.js'
import { getStatement } from '../src/platform/database.js'
import type { OrganizationUser } from '../src/platform/principals.js'
import { appendLogEntries } from '../src/reports/displayLogRepository.js'
import { insertMirrorSession } from '../src/reports/mirrorSessionRepository.js'
import type { MirrorSession } from '../src/reports/reportSchemas.js'
import {
  getSampleDeviceId,
  SAMPLE_APP_VERSION,
  SAMPLE_DISPLAYS,
  type SampleDisplay,
} from './sampleDisplays.js'

const HISTORY_DAY_COUNT = 90
const OFFLINE_DURATION_MS = 3 * HOUR_MS
const WEEKEND_DAYS = [0, 6]
const SENDERS: Pick<MirrorSession, 'senderName' | 'senderPlatform'>[] = [
  { senderName: 'Classroom Chromebook', senderPlatform: 'chromeos' },
  { senderName: 'Chrome on Windows', senderPlatform: 'windows' },
  { senderName: 'Staff MacBook', senderPlatform: 'macos' },
  { senderName: 'Cart 2 Chromebook', senderPlatform: 'chromeos' },
  { senderName: 'Science iPad', senderPlatform: 'ios' },
  { senderName: 'Edge on Windows', senderPlatform: 'windows' },
  { senderName: 'Loan Chromebook', senderPlatform: 'chromeos' },
  { senderName: 'Android phone', senderPlatform: 'android' },
]

export function seedDisplays(
  context: ServerContext,
  administrator: OrganizationUser,
  playlistIdsByName: Record<string, string>,
): void {
  const { database, clock } = context
  const { organizationId } = administrator
  database.transaction(() => {
    updateOrganization(database, organizationId, { minimumAppVersion: SAMPLE_APP_VERSION })
    SAMPLE_DISPLAYS.forEach((sample, index) => {
      const { name, location, playlistName = '', appVersion = SAMPLE_APP_VERSION } = sample
      const device = { deviceId: getSampleDeviceId(index), model: 'Android TV box', appVersion }
      const { code } = issuePairingCode(database, clock.now(), device)
      const playlistId = playlistIdsByName[playlistName]
      const id = claimDisplay(context, administrator, { code, name, location, playlistId })
      seedSessions(context, { id, organizationId }, sample)
      const occurredAt = toIsoTime(clock.now() - DAY_MS)
      appendLogEntries(database, clock.now(), id, [
        { source: 'app_event', level: 'info', message: 'app_started', detail: null, occurredAt },
      ])
    })
  })()
}

/** Stands in for the devices behind the sample displays, which would otherwise go offline. */
export function storeSampleHeartbeats({ database, clock }: ServerContext): void {
  const selectDisplay = getStatement<{ id: string }>(
    database,
    'SELECT id FROM displays WHERE device_id = ?',
  )
  database.transaction(() => {
    SAMPLE_DISPLAYS.forEach(({ isOffline, state, playlistName, warnings = [] }, index) => {
      const display = selectDisplay.get(getSampleDeviceId(index))
      if (!display) return
      const seenAt = clock.now() - (isOffline ? OFFLINE_DURATION_MS : 0)
      const performance = { uptimeSec: 86_400, freeStorageBytes: warnings.length > 0 ? 2e8 : 4e9 }
      storeHeartbeat(database, seenAt, display.id, { warnings, lanUrl: null, performance })
      const nowPlaying = playlistName ?? null
      const idleState = { status: 'idle' as const, nowPlaying, presenterName: null }
      storeDisplayState(database, seenAt, display.id, state ?? idleState)
    })
  })()
}

/** Deterministic, so that screenshots of the charts change only with the date. */
function seedSessions(
  { database, clock }: ServerContext,
  display: { id: string; organizationId: string },
  { dailySessionCount }: SampleDisplay,
): void {
  for (let dayIndex = 0; dayIndex < HISTORY_DAY_COUNT; dayIndex += 1) {
    const dayEndAt = clock.now() - dayIndex * DAY_MS
    if (WEEKEND_DAYS.includes(new Date(dayEndAt).getDay())) continue
    const sessionCount = Math.round(dailySessionCount * (1 + Math.sin(dayIndex * 1.7) * 0.4))
    for (let sessionIndex = 0; sessionIndex < sessionCount; sessionIndex += 1) {
      const sender = SENDERS[(dayIndex * 3 + sessionIndex) % SENDERS.length]
      const startedAt = dayEndAt - (sessionIndex + 1) * 50 * MINUTE_MS
      const durationMs = (8 + ((dayIndex * 7 + sessionIndex * 13) % 37)) * MINUTE_MS
      if (!sender) continue
      insertMirrorSession(database, clock.now(), display, {
        ...sender,
        id: randomUUID(),
        startedAt: toIsoTime(startedAt),
        endedAt: toIsoTime(startedAt + durationMs),
        endReason: sessionIndex === 3 ? 'takeover' : 'sender_stop',
      })
    }
  }
}
