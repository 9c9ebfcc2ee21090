export type DisplayState = 'idle' | 'mirroring' | 'alerting' | 'blocked'

export interface DisplayConditions {
  hasActiveAlert: boolean
  isBlocked: boolean
  isMirroring: boolean
}

/** The one definition of state priority: alerting, then blocked, then mirroring, then idle. */
export function resolveDisplayState(conditions: DisplayConditions): DisplayState {
  if (conditions.hasActiveAlert) return 'alerting'
  if (conditions.isBlocked) return 'blocked'
  return conditions.isMirroring ? 'mirroring' : 'idle'
}
