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

const APPEARANCES = {
  extreme: { label: 'Extreme', bandTitle: 'EXTREME ALERT', icon: TriangleAlert },
  severe: { label: 'Severe', bandTitle: 'SEVERE ALERT', icon: OctagonAlert },
  moderate: { label: 'Moderate', bandTitle: 'MODERATE ALERT', icon: CircleAlert },
  minor: { label: 'Minor', bandTitle: 'MINOR ALERT', icon: Info },
  unknown: { label: 'Unrated', bandTitle: 'ALERT', icon: Bell },
  exercise: { label: 'Drill', bandTitle: 'DRILL', icon: Clipboard },
}

/** The colour, icon and word that a display shows for an alert. */
export function getAlertAppearance({ severity, isExercise }: AlertKind): AlertAppearance {
  const key = isExercise ? 'exercise' : severity
  const { band, onBand } = severityColors[key]
  return { ...APPEARANCES[key], style: { backgroundColor: band, color: onBand } }
}
