import { setImmediate } from 'node:timers/promises'
import { SECOND_MS } from '../platform/clock.js'
import { getRequiredRow, getStatement, type Database } from '../platform/database.js'
import { senderPlatformSchema } from '../reports/reportSchemas.js'
import { listRecentDays, type Day } from './activityDays.js'
import type { Activity, ActivityQuery } from './activitySchemas.js'

const TOP_DISPLAY_COUNT = 10
/** Each pair of bounds selects a quarter of the UUIDs. */
const DISPLAY_ID_RANGES = [
  ['0', '4'],
  ['4', '8'],
  ['8', 'c'],
  ['c', 'g'],
]
const IN_PERIOD_SQL = 'display_id = displays.id AND started_at >= :startAt AND started_at < :endAt'

type Totals = Pick<Activity, 'sessionCount' | 'durationSec'>
type Period = Pick<Day, 'startAt' | 'endAt'>

export async function getActivity(
  database: Database,
  now: number,
  organizationId: string,
  query: ActivityQuery,
): Promise<Activity> {
  const days = listRecentDays(now, query.timeZone, query.days)
  const platforms = senderPlatformSchema.options
  const dailyTotals = days.map((day) => ({
    date: day.date,
    byPlatform: platforms.map((platform) => getTotals(database, organizationId, platform, day)),
  }))
  const byDay = dailyTotals.map(({ date, byPlatform }) => ({ date, ...sumTotals(byPlatform) }))
  const byPlatform = platforms
    .map((platform, index) => ({
      platform,
      ...sumTotals(dailyTotals.flatMap((day) => day.byPlatform[index] ?? [])),
    }))
    .filter(({ sessionCount }) => sessionCount > 0)
    .sort(compareTotals)
  const displayTotals = await getDisplayTotals(database, organizationId, {
    startAt: Math.min(...days.map(({ startAt }) => startAt)),
    endAt: Math.max(...days.map(({ endAt }) => endAt)),
  })
  return { ...sumTotals(byDay), byDay, byPlatform, ...displayTotals }
}

function getTotals(database: Database, organizationId: string, platform: string, day: Day): Totals {
  return getRequiredRow(
    database,
    `SELECT total(session_count) AS sessionCount,
       round(total(duration_ms) / ${SECOND_MS}) AS durationSec
     FROM mirror_session_totals
     WHERE organization_id = ? AND sender_platform = ?
       AND interval_start_at >= ? AND interval_start_at < ?`,
    organizationId,
    platform,
    day.startAt,
    day.endAt,
  )
}

/** Counts from the index alone, and yields between ranges so that heartbeats are not held up. */
async function getDisplayTotals(
  database: Database,
  organizationId: string,
  period: Period,
): Promise<Pick<Activity, 'activeDisplayCount' | 'byDisplay'>> {
  const selectTopDisplays = getStatement<Activity['byDisplay'][number] & { activeCount: number }>(
    database,
    `WITH counts AS MATERIALIZED (
       SELECT id, (SELECT count(*) FROM mirror_sessions WHERE ${IN_PERIOD_SQL}) AS sessionCount
       FROM displays WHERE organization_id = :organizationId AND id >= :lowId AND id < :highId
     ), top AS MATERIALIZED (
       SELECT * FROM counts WHERE sessionCount > 0
       ORDER BY sessionCount DESC LIMIT ${TOP_DISPLAY_COUNT}
     )
     SELECT displays.id, name, location, sessionCount,
       (SELECT sum(duration_ms) / ${SECOND_MS} FROM mirror_sessions WHERE ${IN_PERIOD_SQL})
         AS durationSec,
       (SELECT count(*) FROM counts WHERE sessionCount > 0) AS activeCount
     FROM top CROSS JOIN displays ON displays.id = top.id`,
  )
  let activeDisplayCount = 0
  const candidates: Activity['byDisplay'] = []
  for (const [lowId, highId] of DISPLAY_ID_RANGES) {
    await setImmediate()
    const rows = selectTopDisplays.all({ organizationId, lowId, highId, ...period })
    activeDisplayCount += rows[0]?.activeCount ?? 0
    for (const { id, name, location, sessionCount, durationSec } of rows) {
      candidates.push({ id, name, location, sessionCount, durationSec })
    }
  }
  return {
    activeDisplayCount,
    byDisplay: candidates.sort(compareTotals).slice(0, TOP_DISPLAY_COUNT),
  }
}

function sumTotals(totals: Totals[]): Totals {
  return {
    sessionCount: totals.reduce((sum, { sessionCount }) => sum + sessionCount, 0),
    durationSec: totals.reduce((sum, { durationSec }) => sum + durationSec, 0),
  }
}

function compareTotals(first: Totals, second: Totals): number {
  return second.sessionCount - first.sessionCount || second.durationSec - first.durationSec
}
