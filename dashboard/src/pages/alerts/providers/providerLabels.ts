import type { Schemas } from '../../../api'

export const MINIMUM_SEVERITY_LABELS: Record<Schemas['MinimumAlertSeverity'], string> = {
  minor: 'Everything',
  moderate: 'Moderate and above',
  severe: 'Severe and above',
  extreme: 'Extreme only',
}
