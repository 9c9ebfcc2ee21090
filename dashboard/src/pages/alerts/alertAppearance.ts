import { severityColors } from '@hallbeam/theme'
import {
  Bell,
  CircleAlert,
  Clipboard,
  Info,
  OctagonAlert,
  TriangleAlert,
  type LucideIcon,
} from 'lucide-react'
import type { CSSProperties } from 'react'
import type { Schemas } from '../../api'

export interface AlertKind {
  severity: Schemas['AlertSeverity']
  isExercise?: boolean
}

interface AlertAppearance {
  label: string
  /** The words in the display's band. */
  bandTitle: string
  icon: LucideIcon
  style: CSSProperties
}

// In the order in which a display shows them.
const APPEARANCES = {
  extreme: { label: 'Extreme', bandTitle: 'EXTREME ALERT', icon: TriangleAlert },
  severe: { label: 'Severe', bandTitle: 'SEVERE ALERT', icon: OctagonAlert },
  moderate: { label: 'Moderate', bandTitle: 'MODERATE ALERT', icon: CircleAlert },
  minor: { label: 'Minor', bandTitle: 'MINOR ALERT', icon: Info },
  unknown: { label: 'Unrated', bandTitle: 'ALERT', icon: Bell },
  exercise: { label: 'Drill', bandTitle: 'DRILL', icon: Clipboard },
}

/** The colour, icon and word that a display shows for an alert. */
export function getAlertAppearance(alert: AlertKind): AlertAppearance {
  const key = getAppearanceKey(alert)
  const { band, onBand } = severityColors[key]
  return { ...APPEARANCES[key], style: { backgroundColor: band, color: onBand } }
}

/** Orders alerts from the most severe to drills. */
export function compareAlerts(first: AlertKind, second: AlertKind): number {
  const keys = Object.keys(APPEARANCES)
  return keys.indexOf(getAppearanceKey(first)) - keys.indexOf(getAppearanceKey(second))
}

function getAppearanceKey({ severity, isExercise }: AlertKind): keyof typeof APPEARANCES {
  return isExercise ? 'exercise' : severity
}
