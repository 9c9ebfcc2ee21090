import { DateTime } from 'luxon'

export const MAX_DAY_COUNT = 90
const MAX_CACHED_ZONE_COUNT = 100

export interface Day {
  date: string
  startAt: number
  /** Exclusive. */
  endAt: number
}

/** Time zone arithmetic for 90 days costs more than the queries do, so it is kept until midnight. */
const daysByTimeZone = new Map<string, Day[]>()

/** The last `dayCount` calendar days of `timeZone`, oldest first and today included. */
export function listRecentDays(now: number, timeZone: string, dayCount: number): Day[] {
  let days = daysByTimeZone.get(timeZone) ?? []
  const today = days.at(-1)
  if (!today || now < today.startAt || now >= today.endAt) {
    if (daysByTimeZone.size >= MAX_CACHED_ZONE_COUNT) daysByTimeZone.clear()
    days = computeDays(now, timeZone)
    daysByTimeZone.set(timeZone, days)
  }
  return days.slice(-dayCount)
}

function computeDays(now: number, timeZone: string): Day[] {
  let day = DateTime.fromMillis(now, { zone: timeZone })
    .minus({ days: MAX_DAY_COUNT - 1 })
    .startOf('day')
  return Array.from({ length: MAX_DAY_COUNT }, () => {
    const start = day
    day = day.plus({ days: 1 }).startOf('day')
    return { date: start.toFormat('yyyy-MM-dd'), startAt: start.toMillis(), endAt: day.toMillis() }
  })
}
