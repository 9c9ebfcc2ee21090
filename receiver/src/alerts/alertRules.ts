import type { Schemas } from '@hallbeam/api-client'

export type Alert = Schemas['DisplayAlert']

export const SEVERITY_RANKS: Record<Alert['severity'], number> = {
  unknown: 0,
  minor: 1,
  moderate: 2,
  severe: 3,
  extreme: 4,
}

export function getExpiryMs(alert: Alert): number {
  return alert.expiresAt === null ? Infinity : Date.parse(alert.expiresAt)
}

function compareAlerts(left: Alert, right: Alert): number {
  return (
    SEVERITY_RANKS[right.severity] - SEVERITY_RANKS[left.severity] ||
    Date.parse(right.sentAt) - Date.parse(left.sentAt) ||
    Number(left.id > right.id) - Number(left.id < right.id)
  )
}

/**
 * Orders `activeAlerts` for the screen: most severe first, then newest. It leaves out a repeated
 * `providerRef`, and every drill while an actual alert is active.
 */
export function listVisibleAlerts(activeAlerts: Alert[]): Alert[] {
  const actualAlerts = activeAlerts.filter((alert) => !alert.isExercise)
  const sortedAlerts = [...(actualAlerts.length > 0 ? actualAlerts : activeAlerts)].sort(
    compareAlerts,
  )
  return sortedAlerts.filter(
    (alert, index) =>
      sortedAlerts.findIndex(({ providerRef }) => providerRef === alert.providerRef) === index,
  )
}
