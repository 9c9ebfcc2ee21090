import { randomUUID } from 'node:crypto'
import { publishAlertChanges } from '../alerts/alertPublisher.js'
import { endAlert, listOpenProviderAlerts } from '../alerts/alertRepository.js'
import type { ServerContext } from '../platform/context.js'
import { ApiError, createFieldError, createNotFoundError } from '../platform/errors.js'
import type { OrganizationUser } from '../platform/principals.js'
import { generateToken, hashToken } from '../platform/tokens.js'
import { findUrlProblem } from './addressPolicy.js'
import {
  deleteProvider,
  findProvider,
  listProviders,
  upsertProvider,
  type ProviderSettings,
  type StoredProvider,
} from './providerRepository.js'
import type { ProviderInput } from './providerSchemas.js'

const MAX_PROVIDER_COUNT = 25
const AUDIT_SUMMARIES = {
  linked: 'Linked',
  updated: 'Changed',
  secret_replaced: 'Replaced the secret of',
  removed: 'Removed',
}

export interface ProviderService {
  /** Throws a 404 for another organization's provider, as do the methods below. */
  get(user: OrganizationUser, providerId: string): StoredProvider
  /** `secret` is null for a feed. */
  create(
    user: OrganizationUser,
    input: ProviderInput,
  ): { providerId: string; secret: string | null }
  update(user: OrganizationUser, providerId: string, input: ProviderInput): void
  replaceSecret(user: OrganizationUser, providerId: string): string
  /** Also ends the provider's alerts, because nothing could cancel them afterwards. */
  remove(user: OrganizationUser, providerId: string): void
}

export function createProviderService(context: ServerContext): ProviderService {
  const { database, clock, settings, auditLog } = context

  function get(user: OrganizationUser, providerId: string): StoredProvider {
    const provider = findProvider(database, providerId)
    if (provider?.organizationId !== user.organizationId) throw createNotFoundError('provider')
    return provider
  }

  function applyChange(
    user: OrganizationUser,
    change: keyof typeof AUDIT_SUMMARIES,
    provider: ProviderSettings,
  ): void {
    database.transaction(() => {
      if (change === 'removed') deleteProvider(database, provider.id)
      else upsertProvider(database, provider, clock.now())
      auditLog.record({
        organizationId: user.organizationId,
        actor: user,
        action: `alert_provider.${change}`,
        targetId: provider.id,
        summary: `${AUDIT_SUMMARIES[change]} the alert provider “${provider.name}”`,
      })
    })()
  }

  function assertFeedAllowed({ feed }: ProviderInput): void {
    const problem = feed && findUrlProblem(new URL(feed.url), settings.privateFeedNetworks)
    if (problem) throw createFieldError('feed.url', problem)
  }

  return {
    get,
    create(user, input) {
      assertFeedAllowed(input)
      if (listProviders(database, user.organizationId).length >= MAX_PROVIDER_COUNT) {
        const message = `You can link ${MAX_PROVIDER_COUNT} providers. Remove one first.`
        throw new ApiError(409, 'limit_reached', message)
      }
      const providerId = randomUUID()
      const secret = input.feed ? null : generateToken()
      applyChange(user, 'linked', {
        ...input,
        id: providerId,
        organizationId: user.organizationId,
        secretHash: secret && hashToken(secret),
        minimumSeverity: input.minimumSeverity ?? (input.feed ? 'severe' : 'minor'),
      })
      return { providerId, secret }
    },
    update(user, providerId, input) {
      const provider = get(user, providerId)
      if (Boolean(input.feed) !== Boolean(provider.feed)) {
        throw createFieldError('feed', 'A link cannot change between a webhook and a polled feed.')
      }
      assertFeedAllowed(input)
      const minimumSeverity = input.minimumSeverity ?? provider.minimumSeverity
      applyChange(user, 'updated', { ...provider, ...input, minimumSeverity })
    },
    replaceSecret(user, providerId) {
      const provider = get(user, providerId)
      if (provider.feed) throw new ApiError(409, 'not_a_webhook', 'A polled feed has no secret.')
      const secret = generateToken()
      applyChange(user, 'secret_replaced', { ...provider, secretHash: hashToken(secret) })
      return secret
    },
    remove(user, providerId) {
      const provider = get(user, providerId)
      const ended = database.transaction(() => {
        const alerts = listOpenProviderAlerts(database, providerId, clock.now())
        applyChange(user, 'removed', provider)
        return alerts.map((alert) => endAlert(database, alert, 'provider_removed', clock.now()))
      })()
      publishAlertChanges(context, { added: [], ended })
    },
  }
}
