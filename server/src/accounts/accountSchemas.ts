import { z } from 'zod'
import { organizationProfileSchema } from '../organizations/organizationSchemas.js'
import { ORGANIZATION_ROLES, roleSchema } from '../platform/principals.js'
import { createLineSchema, idSchema, locationSchema, timeSchema } from '../platform/schemas.js'

const MIN_PASSWORD_LENGTH = 12
const MAX_PASSWORD_LENGTH = 200
const MAX_LOCATION_COUNT = 500

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, 'Enter an email address.')

const userNameSchema = createLineSchema(1, 80)
const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`)
const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
)
const linkTokenSchema = z.string().max(200)
const linkPurposeSchema = z.enum(['invitation', 'reset'])
const organizationRoleSchema = z.enum(ORGANIZATION_ROLES).meta({ id: 'OrganizationRole' })
const locationsSchema = z.array(locationSchema.min(1)).max(MAX_LOCATION_COUNT)

const sessionUserSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    email: z.string(),
    role: roleSchema,
    locations: z.array(z.string()),
  })
  .meta({ id: 'SessionUser' })

export const sessionSchema = z
  .object({ user: sessionUserSchema, organization: z.union([organizationProfileSchema, z.null()]) })
  .meta({ id: 'Session' })

export const signInSchema = z
  .object({ email: emailSchema, password: passwordSchema })
  .meta({ id: 'SignInInput' })

export const passwordChangeSchema = z
  .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'PasswordChange' })

export const userSchema = z
  .object({
    ...sessionUserSchema.shape,
    status: z.enum(['invited', 'active']),
    lastSignedInAt: timeSchema.nullable(),
    createdAt: timeSchema,
  })
  .meta({ id: 'User' })

export const administratorInvitationSchema = z
  .strictObject({ email: emailSchema, name: userNameSchema.optional() })
  .meta({ id: 'AdministratorInvitation' })

export const userInvitationSchema = z
  .strictObject({
    ...administratorInvitationSchema.shape,
    role: organizationRoleSchema,
    locations: locationsSchema.default([]),
  })
  .meta({ id: 'UserInvitation' })

export const userUpdateSchema = z
  .strictObject({ name: userNameSchema, role: organizationRoleSchema, locations: locationsSchema })
  .partial()
  .meta({ id: 'UserUpdate' })

export const accountLinkSchema = z
  .object({ userId: idSchema, purpose: linkPurposeSchema, url: z.url(), expiresAt: timeSchema })
  .meta({ id: 'AccountLink' })

export const accountLinkLookupSchema = z
  .object({ token: linkTokenSchema })
  .meta({ id: 'AccountLinkLookup' })

export const accountLinkDetailsSchema = z
  .object({
    purpose: linkPurposeSchema,
    email: z.string(),
    name: z.string(),
    role: roleSchema,
    organizationName: z.string().nullable(),
  })
  .meta({ id: 'AccountLinkDetails' })

export const accountLinkRedemptionSchema = z
  .object({ token: linkTokenSchema, name: userNameSchema.optional(), password: newPasswordSchema })
  .meta({ id: 'AccountLinkRedemption' })

export type Session = z.infer<typeof sessionSchema>
export type User = z.infer<typeof userSchema>
export type UserInvitation = z.infer<typeof userInvitationSchema>
export type UserUpdate = z.infer<typeof userUpdateSchema>
export type AccountLink = z.infer<typeof accountLinkSchema>
