import type { Alert } from './alertRules'

export const ROTATION_INTERVAL_MS = 10_000

export interface AlertRotation {
  /** The visible alerts, most severe first. */
  alerts: Alert[]
  currentAlert: Alert | null
  /** The turns that each alert has completed, by ID. A long text shows its next page each turn. */
  turnCounts: Record<string, number>
}

export const EMPTY_ROTATION: AlertRotation = { alerts: [], currentAlert: null, turnCounts: {} }

/** Keeps the current alert, or its update, on screen unless a new alert has come first. */
export function setRotationAlerts(rotation: AlertRotation, alerts: Alert[]): AlertRotation {
  const { currentAlert: previousAlert, turnCounts } = rotation
  const firstAlert = alerts[0] ?? null
  const isFirstAlertNew = !rotation.alerts.some(({ id }) => id === firstAlert?.id)
  const continuedAlert =
    alerts.find(({ id }) => id === previousAlert?.id) ??
    alerts.find(({ chainId }) => chainId === previousAlert?.chainId)

  return {
    alerts,
    currentAlert: isFirstAlertNew ? firstAlert : (continuedAlert ?? firstAlert),
    turnCounts: Object.fromEntries(alerts.map(({ id }) => [id, turnCounts[id] ?? 0])),
  }
}

export function advanceRotation(rotation: AlertRotation): AlertRotation {
  const { alerts, currentAlert, turnCounts } = rotation
  if (!currentAlert) return rotation

  return {
    alerts,
    currentAlert: alerts[(alerts.indexOf(currentAlert) + 1) % alerts.length] ?? null,
    turnCounts: { ...turnCounts, [currentAlert.id]: (turnCounts[currentAlert.id] ?? 0) + 1 },
  }
}
