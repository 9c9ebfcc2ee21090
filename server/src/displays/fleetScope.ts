import { getOrganization } from '../organizations/organizationRepository.js'
import type { ServerContext } from '../platform/context.js'
import type { OrganizationUser } from '../platform/principals.js'
import { toVersionRank } from './sortKeys.js'

/** The named parameters that every dashboard query on `displays` takes. */
export interface FleetScope {
  organizationId: string
  /** A JSON array for an alert_sender, and null for the roles that see every location. */
  allowedLocations: string | null
  minimumAppVersion: string | null
  minimumVersionRank: number
  now: number
}

export const IN_SCOPE_SQL = `displays.organization_id = :organizationId AND
  (:allowedLocations IS NULL OR location IN (SELECT value FROM json_each(:allowedLocations)))`

export const NEEDS_UPDATE_SQL =
  '(app_version_rank < :minimumVersionRank AND credential_hash IS NOT NULL)'

export function getFleetScope(
  { database, clock }: ServerContext,
  user: OrganizationUser,
): FleetScope {
  const { minimumAppVersion } = getOrganization(database, user.organizationId)
  return {
    organizationId: user.organizationId,
    allowedLocations: user.role === 'alert_sender' ? JSON.stringify(user.locations) : null,
    minimumAppVersion,
    minimumVersionRank: toVersionRank(minimumAppVersion ?? ''),
    now: clock.now(),
  }
}
