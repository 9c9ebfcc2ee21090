import type { operations } from '@hallbeam/api-client'
import { STATUS_LABELS } from '../displayLabels'

export type DisplayFilter = NonNullable<operations['exportDisplays']['parameters']['query']>

export const STATUS_FILTER_LABELS = {
  online: 'Online',
  ...STATUS_LABELS,
  needs_update: 'Needs an update',
}

export const SORT_LABELS: Record<NonNullable<DisplayFilter['sort']>, string> = {
  name: 'Sort by name',
  location: 'Sort by location',
  status: 'Sort by status',
  playlist: 'Sort by playlist',
  version: 'Sort by version',
  lastSeen: 'Sort by last seen',
}

/** The `updateParams` argument that removes every filter and keeps the order. */
export const EMPTY_FILTER_PARAMS = { search: '', location: '', status: '', playlist: '' }

function findKey<Key extends string>(
  labels: Record<Key, string>,
  text: string | null,
): Key | undefined {
  return (Object.keys(labels) as Key[]).find((key) => key === text)
}

/** Maps the page's query string to the API's. An unknown status or order is ignored. */
export function parseDisplayFilter(
  searchParams: URLSearchParams,
): DisplayFilter & Required<Pick<DisplayFilter, 'sort' | 'direction'>> {
  const status = findKey(STATUS_FILTER_LABELS, searchParams.get('status'))
  return {
    search: searchParams.get('search') || undefined,
    location: searchParams.get('location') || undefined,
    playlistId: searchParams.get('playlist') || undefined,
    ...(status === 'needs_update' ? { needsUpdate: 'true' } : { status }),
    sort: findKey(SORT_LABELS, searchParams.get('sort')) ?? 'name',
    direction: searchParams.get('direction') === 'desc' ? 'desc' : 'asc',
  }
}

export function hasActiveFilter(searchParams: URLSearchParams): boolean {
  return Object.keys(EMPTY_FILTER_PARAMS).some((name) => searchParams.get(name))
}
