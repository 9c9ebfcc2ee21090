import type { Request } from 'express'
import { z } from 'zod'

export const ORGANIZATION_ROLES = ['administrator', 'editor', 'alert_sender'] as const
export const roleSchema = z.enum(['operator', ...ORGANIZATION_ROLES]).meta({ id: 'Role' })

export type Role = z.infer<typeof roleSchema>
export type OrganizationRole = (typeof ORGANIZATION_ROLES)[number]

export interface AuthenticatedUser {
  id: string
  email: string
  name: string
  role: Role
  /** Null for an operator. */
  organizationId: string | null
  /** The locations that an alert_sender may address. Empty for the other roles. */
  locations: string[]
}

export interface OrganizationUser extends AuthenticatedUser {
  role: OrganizationRole
  organizationId: string
}

export interface AuthenticatedDisplay {
  id: string
  organizationId: string
  name: string
  location: string
  playlistId: string | null
}

/** Each method throws a 401 when the request has no valid credential of its kind. */
export interface Authenticator {
  authenticateUser(request: Request): AuthenticatedUser
  authenticateDisplay(request: Request): Promise<AuthenticatedDisplay>
}
