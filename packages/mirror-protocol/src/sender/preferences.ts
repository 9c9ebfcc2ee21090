import { z } from 'zod'
import type { StateStorage } from 'zustand/middleware'
import { MAX_SENDER_NAME_LENGTH, normalizeConnectionName } from '../whip'
import { CONTENT_MODES } from './encoderSettings'
import { createPersistedStore, type PersistedStore } from './persistedStore'
import type { DisplayTarget } from './state'

const STORAGE_KEY = 'hallbeam.presenter'
const MAX_RECENT_DISPLAY_COUNT = 5

const displayTargetSchema = z.object({
  connectionName: z.string().min(1),
  serverUrl: z.string().nullable(),
  lanUrl: z.string().nullable(),
})

const preferencesSchema = z.object({
  /** Empty for the device's default name. */
  senderName: z.string().max(MAX_SENDER_NAME_LENGTH).catch(''),
  isSoundShared: z.boolean().catch(false),
  contentMode: z.enum(CONTENT_MODES).catch('text'),
  /** Most recent first. */
  recentDisplays: z.array(displayTargetSchema).catch([]),
})

export type Preferences = z.infer<typeof preferencesSchema>
export type PreferencesStore = PersistedStore<Preferences>

export function createPreferencesStore(storage: StateStorage): PreferencesStore {
  return createPersistedStore(STORAGE_KEY, preferencesSchema, storage)
}

export function isSameDisplay(first: DisplayTarget, second: DisplayTarget): boolean {
  return (
    first.serverUrl === second.serverUrl &&
    normalizeConnectionName(first.connectionName) === normalizeConnectionName(second.connectionName)
  )
}

export function rememberDisplay(store: PreferencesStore, target: DisplayTarget): void {
  const otherDisplays = store
    .getState()
    .recentDisplays.filter((display) => !isSameDisplay(display, target))
  store.setState({ recentDisplays: [target, ...otherDisplays].slice(0, MAX_RECENT_DISPLAY_COUNT) })
}

/** Completes a typed or scanned name with the spelling and LAN address of a known display. */
export function resolveDisplay(
  connectionName: string,
  serverUrl: string | null,
  knownDisplays: DisplayTarget[],
): DisplayTarget {
  const target = { connectionName: connectionName.trim(), serverUrl, lanUrl: null }
  return knownDisplays.find((display) => isSameDisplay(display, target)) ?? target
}
