import { listVisibleAlerts, SEVERITY_RANKS, type Alert } from './alertRules'

const MAX_ENDED_CHAIN_COUNT = 200

/** The severity ranks for which each alert chain has had its tone, oldest first. */
export type ToneHistory = { chainId: string; severityRank: number }[]

export interface ToneDecision {
  shouldPlay: boolean
  /** The same array as before if no alert is new. */
  history: ToneHistory
}

export function isToneForbidden(activeAlerts: Alert[]): boolean {
  return activeAlerts.length === 0 || activeAlerts.some((alert) => alert.isSilent)
}

function isAnnounced(history: ToneHistory, alert: Alert): boolean {
  return history.some(
    (entry) =>
      entry.chainId === alert.chainId && entry.severityRank >= SEVERITY_RANKS[alert.severity],
  )
}

/**
 * The tone plays when a visible alert is new or has become more severe. A tone that a silent alert
 * suppresses counts as played, so it does not sound when the silent alert ends.
 */
export function decideTone(history: ToneHistory, activeAlerts: Alert[]): ToneDecision {
  const visibleRefs = new Set(listVisibleAlerts(activeAlerts).map((alert) => alert.providerRef))
  const shownAlerts = activeAlerts.filter((alert) => visibleRefs.has(alert.providerRef))
  const announcedAlerts = shownAlerts.filter((alert) => isAnnounced(history, alert))
  const newAlerts = shownAlerts.filter((alert) => !announcedAlerts.includes(alert))
  if (newAlerts.length === 0) return { shouldPlay: false, history }

  const announcedRefs = new Set(announcedAlerts.map((alert) => alert.providerRef))
  const keptHistory = history.filter(
    (entry, index) =>
      index >= history.length - MAX_ENDED_CHAIN_COUNT ||
      activeAlerts.some((alert) => alert.chainId === entry.chainId),
  )
  return {
    shouldPlay:
      !isToneForbidden(activeAlerts) &&
      newAlerts.some((alert) => !announcedRefs.has(alert.providerRef)),
    history: [
      ...keptHistory,
      ...newAlerts.map(({ chainId, severity }) => ({
        chainId,
        severityRank: SEVERITY_RANKS[severity],
      })),
    ],
  }
}
