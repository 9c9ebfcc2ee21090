const FAIR_THRESHOLDS = { lossFraction: 0.02, roundTripSeconds: 0.15 }
const POOR_THRESHOLDS = { lossFraction: 0.08, roundTripSeconds: 0.4 }

export type QualityLevel = 'good' | 'fair' | 'poor'

export interface ConnectionQuality {
  level: QualityLevel
  roundTripMs: number
}

/** The fields read from the `remote-inbound-rtp` and `outbound-rtp` statistics. */
interface StreamStatistics {
  type: string
  kind?: string
  fractionLost?: number
  roundTripTime?: number
  qualityLimitationReason?: string
}

/** Returns null until the display has sent its first receiver report. */
export function getConnectionQuality(report: RTCStatsReport): ConnectionQuality | null {
  const videoStatistics = new Map<string, StreamStatistics>()
  report.forEach((entry: StreamStatistics) => {
    if (entry.kind === 'video') videoStatistics.set(entry.type, entry)
  })
  const { roundTripTime, fractionLost = 0 } = videoStatistics.get('remote-inbound-rtp') ?? {}
  if (roundTripTime === undefined) return null

  const exceedsThresholds = (thresholds: typeof FAIR_THRESHOLDS): boolean =>
    fractionLost >= thresholds.lossFraction || roundTripTime >= thresholds.roundTripSeconds
  const isBandwidthLimited =
    videoStatistics.get('outbound-rtp')?.qualityLimitationReason === 'bandwidth'
  const roundTripMs = Math.max(1, Math.round(roundTripTime * 1000))
  if (exceedsThresholds(POOR_THRESHOLDS)) return { level: 'poor', roundTripMs }
  if (exceedsThresholds(FAIR_THRESHOLDS) || isBandwidthLimited)
    return { level: 'fair', roundTripMs }
  return { level: 'good', roundTripMs }
}
