import { DAY_MS, MINUTE_MS } from '../platform/clock.js'

const MAX_FUTURE_SKEW_MS = 5 * MINUTE_MS
const MAX_REPORT_AGE_MS = 365 * DAY_MS

/** A TV can boot in 1970 or 2040. An implausible time is replaced with the time of receipt. */
export function resolveReportTime(isoTime: string, now: number): number {
  const time = Date.parse(isoTime)
  return time > now - MAX_REPORT_AGE_MS && time < now + MAX_FUTURE_SKEW_MS ? time : now
}
