import type { z } from 'zod'
import { describeChanges } from '../platform/changes.js'
import { toIsoTime } from '../platform/clock.js'
import type { ServerContext } from '../platform/context.js'
import { createFieldError } from '../platform/errors.js'
import type { OrganizationUser } from '../platform/principals.js'
import { defineRoute, type Route } from '../platform/route.js'
import {
  getChecklist,
  getOrganization,
  hasImage,
  toOrganizationProfile,
  updateOrganization,
} from './organizationRepository.js'
import {
  checklistSchema,
  organizationSchema,
  organizationUpdateSchema,
  type OrganizationUpdate,
} from './organizationSchemas.js'

const FIELD_LABELS = {
  name: 'name',
  accentColor: 'accent colour',
  logoMediaId: 'logo',
  alertLanguage: 'alert language',
  minimumAppVersion: 'minimum app version',
  adminPin: 'admin PIN',
}

export function createOrganizationRoutes(context: ServerContext): Route[] {
  const { database, clock, auditLog, displayGateway } = context

  function describeOrganization(id: string): z.infer<typeof organizationSchema> {
    const organization = getOrganization(database, id)
    return {
      ...toOrganizationProfile(organization, clock.now()),
      alertLanguage: organization.alertLanguage,
      alertProviderLinked: getChecklist(database, id).hasAlertProvider,
      minimumAppVersion: organization.minimumAppVersion,
      adminPin: organization.adminPin,
      createdAt: toIsoTime(organization.createdAt),
    }
  }

  function applyUpdate(user: OrganizationUser, update: OrganizationUpdate): void {
    const { organizationId } = user
    if (update.logoMediaId && !hasImage(database, organizationId, update.logoMediaId)) {
      throw createFieldError('logoMediaId', 'Choose an image from your media library.')
    }
    const changes = describeChanges(getOrganization(database, organizationId), update, FIELD_LABELS)
    if (!changes) return
    database.transaction(() => {
      updateOrganization(database, organizationId, update)
      const summary = `Changed the organization’s ${changes}`
      auditLog.record({ organizationId, actor: user, action: 'organization.updated', summary })
    })()
    displayGateway.notifyConfigChanged({ organizationId })
  }

  return [
    defineRoute({
      method: 'get',
      path: '/admin/organization',
      operationId: 'getOrganization',
      summary: 'Read the settings and the subscription',
      access: ['administrator'],
      response: organizationSchema,
      handle: ({ user }) => describeOrganization(user.organizationId),
    }),
    defineRoute({
      method: 'patch',
      path: '/admin/organization',
      operationId: 'updateOrganization',
      summary: 'Change the settings',
      access: ['administrator'],
      body: organizationUpdateSchema,
      response: organizationSchema,
      handle({ user, body }) {
        applyUpdate(user, body)
        return describeOrganization(user.organizationId)
      },
    }),
    defineRoute({
      method: 'get',
      path: '/admin/checklist',
      operationId: 'getChecklist',
      summary: 'Read the progress of the first-run checklist',
      access: ['administrator'],
      response: checklistSchema,
      handle: ({ user }) => getChecklist(database, user.organizationId),
    }),
  ]
}
