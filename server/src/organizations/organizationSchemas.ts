import { z } from 'zod'
import { createLineSchema, idSchema, timeSchema } from '../platform/schemas.js'
import { adminPinSchema } from './adminPin.js'
import { subscriptionSchema, subscriptionStatusSchema } from './subscription.js'

const organizationNameSchema = createLineSchema(1, 80)

export const organizationProfileSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    accentColor: z.string().nullable(),
    logoMediaId: idSchema.nullable(),
    subscription: subscriptionSchema,
  })
  .meta({ id: 'OrganizationProfile' })

export const organizationSchema = z
  .object({
    ...organizationProfileSchema.shape,
    alertLanguage: z.string(),
    alertProviderLinked: z.boolean(),
    minimumAppVersion: z.string().nullable(),
    adminPin: z.string(),
    createdAt: timeSchema,
  })
  .meta({ id: 'Organization' })

export const organizationUpdateSchema = z
  .strictObject({
    name: organizationNameSchema,
    accentColor: z
      .string()
      .regex(/^#[0-9a-fA-F]{6}$/, 'Use a colour such as #2F5244.')
      .nullable(),
    logoMediaId: idSchema.nullable(),
    alertLanguage: z
      .string()
      .max(35)
      .regex(/^[a-zA-Z]{2,3}(-[a-zA-Z0-9]{2,8})*$/, 'Use a language tag such as en or fr-CA.'),
    minimumAppVersion: z
      .string()
      .trim()
      .regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/, 'Use a version such as 1.2.0.')
      .nullable(),
    adminPin: adminPinSchema,
  })
  .partial()
  .meta({ id: 'OrganizationUpdate' })

export const checklistSchema = z
  .object({
    hasDisplay: z.boolean(),
    hasPlaylist: z.boolean(),
    hasAlertProvider: z.boolean(),
    hasDrill: z.boolean(),
  })
  .meta({ id: 'Checklist' })

export const operatorOrganizationSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    subscription: subscriptionSchema,
    displayCount: z.number().int(),
    userCount: z.number().int(),
    createdAt: timeSchema,
  })
  .meta({ id: 'OperatorOrganization' })

export const operatorOrganizationInputSchema = z
  .strictObject({ name: organizationNameSchema, subscriptionStatus: subscriptionStatusSchema })
  .meta({ id: 'OperatorOrganizationInput' })

export const operatorOrganizationUpdateSchema = operatorOrganizationInputSchema
  .partial()
  .meta({ id: 'OperatorOrganizationUpdate' })

export type OrganizationProfile = z.infer<typeof organizationProfileSchema>
export type OrganizationUpdate = z.infer<typeof organizationUpdateSchema>
export type Checklist = z.infer<typeof checklistSchema>
