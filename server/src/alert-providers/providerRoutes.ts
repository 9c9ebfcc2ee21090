import { z } from 'zod'
import { countRecipients, createLocationTarget } from '../alerts/alertTargets.js'
import { toIsoTime } from '../platform/clock.js'
import type { ServerContext } from '../platform/context.js'
import { ApiError } from '../platform/errors.js'
import { ORGANIZATION_ROLES } from '../platform/principals.js'
import { createRateLimit } from '../platform/rateLimit.js'
import { defineRoute, type Route } from '../platform/route.js'
import { createPageSchema } from '../platform/schemas.js'
import type { FeedPoller } from './feedPoller.js'
import { getLastMessageTime, listLogEntries } from './messageLog.js'
import { listProviders, type StoredProvider } from './providerRepository.js'
import {
  failingFeedSchema,
  logEntrySchema,
  logQuerySchema,
  providerInputSchema,
  providerParamsSchema,
  providerSchema,
  providerWithSecretSchema,
  type Provider,
} from './providerSchemas.js'
import { createProviderService } from './providerService.js'
import { getWebhookUrl } from './webhookRoutes.js'

const PERSISTENT_FAILURE_COUNT = 3
const NOT_FOUND = { 404: 'There is no such provider.' }

export function createProviderRoutes(context: ServerContext, feedPoller: FeedPoller): Route[] {
  const { database, settings } = context
  const providers = createProviderService(context)
  const pollRateLimit = createRateLimit({ limit: 20, windowSeconds: 60 })

  function toProvider(provider: StoredProvider): Provider {
    const { id, organizationId, name, feed, locations } = provider
    return {
      id,
      name,
      feed,
      locations,
      webhookUrl: feed ? null : getWebhookUrl(settings.publicUrl, id),
      minimumSeverity: provider.minimumSeverity,
      defaultDurationMinutes: provider.defaultDurationMinutes,
      recipientCount: countRecipients(database, organizationId, createLocationTarget(locations)),
      lastMessageAt: toIsoTime(getLastMessageTime(database, id)),
      lastPolledAt: toIsoTime(provider.lastPolledAt),
      failure: getFailure(provider),
    }
  }

  return [
    defineRoute({
      method: 'get',
      path: '/admin/alert-providers',
      operationId: 'listAlertProviders',
      summary: 'List the linked alert providers',
      access: ['administrator'],
      response: z.object({ items: z.array(providerSchema) }),
      handle: ({ user }) => ({
        items: listProviders(database, user.organizationId).map(toProvider),
      }),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/alert-providers',
      operationId: 'createAlertProvider',
      summary: 'Link a webhook or a polled feed',
      access: ['administrator'],
      body: providerInputSchema,
      status: 201,
      response: providerWithSecretSchema,
      errors: { 409: 'The organization has the maximum number of providers.' },
      handle({ user, body }) {
        const { providerId, secret } = providers.create(user, body)
        return { provider: toProvider(providers.get(user, providerId)), secret }
      },
    }),
    defineRoute({
      method: 'put',
      path: '/admin/alert-providers/:providerId',
      operationId: 'updateAlertProvider',
      summary: 'Change a provider link. Alerts that are in force keep their displays',
      access: ['administrator'],
      params: providerParamsSchema,
      body: providerInputSchema,
      response: providerSchema,
      errors: NOT_FOUND,
      handle({ user, params: { providerId }, body }) {
        providers.update(user, providerId, body)
        return toProvider(providers.get(user, providerId))
      },
    }),
    defineRoute({
      method: 'delete',
      path: '/admin/alert-providers/:providerId',
      operationId: 'deleteAlertProvider',
      summary: 'Remove a provider link and end its alerts',
      access: ['administrator'],
      params: providerParamsSchema,
      errors: NOT_FOUND,
      handle: ({ user, params }) => providers.remove(user, params.providerId),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/alert-providers/:providerId/secret',
      operationId: 'replaceAlertProviderSecret',
      summary: 'Replace a webhook’s secret. The old one stops working at once',
      access: ['administrator'],
      params: providerParamsSchema,
      response: providerWithSecretSchema,
      errors: { ...NOT_FOUND, 409: 'The provider is a polled feed.' },
      handle({ user, params: { providerId } }) {
        const secret = providers.replaceSecret(user, providerId)
        return { provider: toProvider(providers.get(user, providerId)), secret }
      },
    }),
    defineRoute({
      method: 'post',
      path: '/admin/alert-providers/:providerId/poll',
      operationId: 'pollAlertProvider',
      summary: 'Poll a feed now',
      access: ['administrator'],
      params: providerParamsSchema,
      response: providerSchema,
      errors: { ...NOT_FOUND, 409: 'The provider is a webhook.', 429: 'Too many polls.' },
      async handle({ user, params: { providerId } }) {
        if (!providers.get(user, providerId).feed) {
          throw new ApiError(409, 'not_a_feed', 'A webhook cannot be polled.')
        }
        await pollRateLimit.consume(user.organizationId)
        await feedPoller.pollFeed(providerId)
        return toProvider(providers.get(user, providerId))
      },
    }),
    defineRoute({
      method: 'get',
      path: '/admin/failing-alert-feeds',
      operationId: 'listFailingAlertFeeds',
      summary: 'List the feeds whose last three polls have failed',
      access: ORGANIZATION_ROLES,
      response: z.object({ items: z.array(failingFeedSchema) }),
      handle: ({ user }) => ({
        items: listProviders(database, user.organizationId).flatMap((provider) => {
          const failure = getFailure(provider)
          return failure?.isPersistent
            ? { id: provider.id, name: provider.name, since: failure.since }
            : []
        }),
      }),
    }),
    defineRoute({
      method: 'get',
      path: '/admin/alert-log',
      operationId: 'listAlertLogEntries',
      summary: 'List the received messages and what became of them, newest first',
      access: ['administrator'],
      query: logQuerySchema,
      response: createPageSchema(logEntrySchema),
      handle: ({ user, query }) => listLogEntries(database, user.organizationId, query),
    }),
  ]
}

function getFailure({
  failingSinceAt,
  failureReason,
  failureCount,
}: StoredProvider): Provider['failure'] {
  if (failingSinceAt === null || failureReason === null) return null
  const isPersistent = failureCount >= PERSISTENT_FAILURE_COUNT
  return { since: toIsoTime(failingSinceAt), reason: failureReason, isPersistent }
}
