import {
  createPersistedStore,
  parseServerUrl,
  type PersistedStore,
} from '@hallbeam/mirror-protocol/sender'
import { z } from 'zod'
import type { Services } from '../platform/services'

const STORAGE_KEY = 'hallbeam.settings'

export interface AppSettings {
  hasSeenWelcome: boolean
  /** Where a typed display name is looked up. */
  serverUrl: string | null
}

export type ServerCheck = { serverUrl: string; error: null } | { serverUrl: null; error: string }

/** The one rule for a server address, whether typed, scanned, linked or advertised. */
export function checkServerAddress(text: string, allowsHttp: boolean): ServerCheck {
  const serverUrl = parseServerUrl(text)
  if (!serverUrl) {
    return { serverUrl: null, error: 'Enter the address under “Present at” on the display.' }
  }
  if (!allowsHttp && !serverUrl.startsWith('https:')) {
    return { serverUrl: null, error: 'This address isn’t secure. It has to start with https.' }
  }
  return { serverUrl, error: null }
}

/** HTTPS is implied, as it is on the display. */
export function formatServerAddress(serverUrl: string | null): string {
  return serverUrl?.replace('https://', '') ?? ''
}

export function createSettingsStore(services: Services): PersistedStore<AppSettings> {
  const defaultServer = checkServerAddress(services.defaultServerUrl, services.allowsHttpServer)
  const schema = z.object({
    hasSeenWelcome: z.boolean().catch(false),
    serverUrl: z.string().nullable().catch(defaultServer.serverUrl),
  })
  return createPersistedStore(STORAGE_KEY, schema, services.storage)
}
