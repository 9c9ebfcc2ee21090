import { alertSeveritySchema, type AlertSeverity } from './displayAlertSchemas.js'

/** A higher rank is more severe. `unknown` ranks lowest. */
export function getSeverityRank(severity: AlertSeverity): number {
  return alertSeveritySchema.options.length - alertSeveritySchema.options.indexOf(severity)
}

/** `unknown` always passes, because it may be anything. */
export function meetsMinimumSeverity(severity: AlertSeverity, minimum: AlertSeverity): boolean {
  return severity === 'unknown' || getSeverityRank(severity) >= getSeverityRank(minimum)
}
