import { createFieldError } from '../platform/errors.js'
import type { Role } from '../platform/principals.js'

export const ROLE_LABELS: Record<Role, string> = {
  operator: 'an operator',
  administrator: 'an administrator',
  editor: 'an editor',
  alert_sender: 'an alert sender',
}

/** Only an alert_sender has locations, and must have at least one. */
export function resolveRoleLocations(role: Role, locations: string[]): string[] {
  if (role !== 'alert_sender') return []
  if (locations.length === 0) throw createFieldError('locations', 'Choose at least one location.')
  return [...new Set(locations)]
}
