import type { Schemas } from '../../../api'

export type ProviderKind = 'webhook' | 'feed'

export interface ProviderValues extends Required<Omit<Schemas['AlertProviderInput'], 'feed'>> {
  kind: ProviderKind
  feed: Required<Schemas['AlertFeedSettings']>
  audience: 'all' | 'locations'
}

/** A polled feed usually covers a whole region, so it starts with a stricter filter. */
export const DEFAULT_MINIMUM_SEVERITIES = { webhook: 'minor', feed: 'severe' } as const

export function createProviderValues(provider?: Schemas['AlertProvider']): ProviderValues {
  return {
    kind: provider?.feed ? 'feed' : 'webhook',
    name: provider?.name ?? '',
    feed: { url: '', pollIntervalSec: 30, listsEveryActiveAlert: false, ...provider?.feed },
    audience: provider?.locations.length ? 'locations' : 'all',
    locations: provider?.locations ?? [],
    minimumSeverity: provider?.minimumSeverity ?? DEFAULT_MINIMUM_SEVERITIES.webhook,
    defaultDurationMinutes: provider?.defaultDurationMinutes ?? 24 * 60,
  }
}

export function toProviderInput({
  kind,
  audience,
  feed,
  locations,
  ...values
}: ProviderValues): Schemas['AlertProviderInput'] {
  return {
    ...values,
    feed: kind === 'feed' ? { ...feed, url: feed.url.trim() } : null,
    locations: audience === 'all' ? [] : locations,
  }
}
