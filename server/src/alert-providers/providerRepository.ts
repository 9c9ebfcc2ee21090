import { getStatement, type Database } from '../platform/database.js'
import type { FeedSettings, MinimumSeverity } from './providerSchemas.js'

export interface ProviderSettings {
  id: string
  organizationId: string
  name: string
  /** Null for a webhook. */
  feed: FeedSettings | null
  /** Null for a feed. */
  secretHash: string | null
  locations: string[]
  minimumSeverity: MinimumSeverity
  defaultDurationMinutes: number
}

export interface StoredProvider extends ProviderSettings {
  /** The organization's alert language. */
  language: string
  lastPolledAt: number | null
  failureCount: number
  failingSinceAt: number | null
  failureReason: string | null
}

type ProviderRow = Omit<StoredProvider, 'feed' | 'locations'> & {
  feed: string | null
  locations: string
}

const SELECT_PROVIDERS = `
  SELECT providers.id, organization_id AS organizationId, providers.name, feed,
    secret_hash AS secretHash, locations, minimum_severity AS minimumSeverity,
    default_duration_minutes AS defaultDurationMinutes, alert_language AS language,
    last_polled_at AS lastPolledAt, failure_count AS failureCount,
    failing_since_at AS failingSinceAt, failure_reason AS failureReason
  FROM alert_providers AS providers JOIN organizations ON organizations.id = organization_id`

export function upsertProvider(database: Database, provider: ProviderSettings, now: number): void {
  getStatement(
    database,
    `INSERT INTO alert_providers (id, organization_id, name, kind, feed, secret_hash, locations,
       minimum_severity, default_duration_minutes, created_at)
     VALUES (:id, :organizationId, :name, :kind, :feed, :secretHash, :locations, :minimumSeverity,
       :defaultDurationMinutes, :now)
     ON CONFLICT DO UPDATE SET name = :name, feed = :feed, secret_hash = :secretHash,
       locations = :locations, minimum_severity = :minimumSeverity,
       default_duration_minutes = :defaultDurationMinutes`,
  ).run({
    ...provider,
    now,
    kind: provider.feed ? 'feed' : 'webhook',
    feed: provider.feed && JSON.stringify(provider.feed),
    locations: JSON.stringify(provider.locations),
  })
}

export function deleteProvider(database: Database, providerId: string): void {
  getStatement(database, 'DELETE FROM alert_providers WHERE id = ?').run(providerId)
}

export function findProvider(database: Database, providerId: string): StoredProvider | undefined {
  return selectProviders(database, 'providers.id = ?', providerId)[0]
}

export function listProviders(database: Database, organizationId: string): StoredProvider[] {
  return selectProviders(database, 'organization_id = ? ORDER BY providers.rowid', organizationId)
}

export function listFeedProviders(database: Database): StoredProvider[] {
  return selectProviders(database, 'kind = ?', 'feed')
}

/** A null `failureReason` records a successful poll. */
export function recordPoll(
  database: Database,
  providerId: string,
  failureReason: string | null,
  now: number,
): void {
  getStatement(
    database,
    `UPDATE alert_providers SET last_polled_at = :now, failure_reason = :failureReason,
       failure_count = IIF(:failureReason IS NULL, 0, failure_count + 1),
       failing_since_at = IIF(:failureReason IS NULL, NULL, COALESCE(failing_since_at, :now))
     WHERE id = :providerId`,
  ).run({ providerId, failureReason, now })
}

function selectProviders(database: Database, condition: string, value: string): StoredProvider[] {
  return getStatement<ProviderRow>(database, `${SELECT_PROVIDERS} WHERE ${condition}`)
    .all(value)
    .map((row) => ({
      ...row,
      feed: row.feed === null ? null : (JSON.parse(row.feed) as FeedSettings),
      locations: JSON.parse(row.locations) as string[],
    }))
}
