import { setImmediate } from 'node:timers/promises'
import { SECOND_MS } from '../platform/clock.js'
import { getRequiredRow, getStatement, type Database } from '../platform/database.js'
import { senderPlatformSchema } from '../reports/reportSchemas.js'
import { listRecentDays } from './activityDays.js'
import type { Activity, ActivityQuery } from './activitySchemas.js'

const TOP_DISPLAY_COUNT = 10
const DISPLAY_CHUNK_SIZE = 2000
const TOTALS_SQL = `count(*) AS sessionCount,
  coalesce(sum(duration_ms), 0) / ${SECOND_MS} AS durationSec`

type Totals = Pick<Activity, 'sessionCount' | 'durationSec'>

interface TimeRange {
  startAt: number
  endAt: number
}

/** Reads covering indexes in short steps, and yields between them so that heartbeats stay fast. */
export async function getActivity(
  database: Database,
  now: number,
  organizationId: string,
  query: ActivityQuery,
): Promise<Activity> {
  const days = listRecentDays(now, query.timeZone, query.days)
  const cells: (Totals & { date: string; platform: string })[] = []
  for (const platform of senderPlatformSchema.options) {
    for (const day of days) {
      const totals = getRequiredRow<Totals>(
        database,
        `SELECT ${TOTALS_SQL} FROM mirror_sessions
         WHERE organization_id = ? AND sender_platform = ? AND started_at >= ? AND started_at < ?`,
        organizationId,
        platform,
        day.startAt,
        day.endAt,
      )
      cells.push({ date: day.date, platform, ...totals })
    }
    await setImmediate()
  }
  const displays = await listDisplayTotals(database, organizationId, {
    startAt: Math.min(...days.map(({ startAt }) => startAt)),
    endAt: Math.max(...days.map(({ endAt }) => endAt)),
  })
  return {
    ...sumTotals(cells),
    activeDisplayCount: displays.activeCount,
    byDay: days.map(({ date }) => ({
      date,
      ...sumTotals(cells.filter((cell) => cell.date === date)),
    })),
    byDisplay: displays.top,
    byPlatform: senderPlatformSchema.options
      .map((platform) => ({
        platform,
        ...sumTotals(cells.filter((cell) => cell.platform === platform)),
      }))
      .filter(({ sessionCount }) => sessionCount > 0)
      .sort(compareTotals),
  }
}

async function listDisplayTotals(
  database: Database,
  organizationId: string,
  range: TimeRange,
): Promise<{ activeCount: number; top: Activity['byDisplay'] }> {
  const { displayCount } = getRequiredRow<{ displayCount: number }>(
    database,
    'SELECT count(*) AS displayCount FROM displays WHERE organization_id = ?',
    organizationId,
  )
  const selectChunk = getStatement<Activity['byDisplay'][number] & { activeCount: number }>(
    database,
    `WITH chunk AS (
       SELECT id, name, location FROM displays WHERE organization_id = :organizationId
       ORDER BY name_sort_key LIMIT ${DISPLAY_CHUNK_SIZE} OFFSET :offset
     )
     SELECT chunk.id, name, location, ${TOTALS_SQL}, count(*) OVER () AS activeCount
     FROM chunk CROSS JOIN mirror_sessions ON display_id = chunk.id
     WHERE started_at >= :startAt AND started_at < :endAt
     GROUP BY chunk.id ORDER BY sessionCount DESC, durationSec DESC LIMIT ${TOP_DISPLAY_COUNT}`,
  )
  let activeCount = 0
  const candidates: Activity['byDisplay'] = []
  for (let offset = 0; offset < displayCount; offset += DISPLAY_CHUNK_SIZE) {
    const rows = selectChunk.all({ organizationId, offset, ...range })
    activeCount += rows[0]?.activeCount ?? 0
    candidates.push(...rows.map(({ activeCount: _, ...row }) => row))
    await setImmediate()
  }
  return { activeCount, top: candidates.sort(compareTotals).slice(0, TOP_DISPLAY_COUNT) }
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
