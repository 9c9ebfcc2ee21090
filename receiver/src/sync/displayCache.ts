import { z } from 'zod'
import type { KeyValueStore } from '../platform/keyValueStore'
import type { SyncResponse } from '../root/featureContext'
import { createJsonSlot } from '../storage/jsonSlot'

/** Raise it only together with code that reads the earlier formats in test/fixtures. */
const CACHE_FORMAT_VERSION = 1

/** Checks the outline only, so that a newer server can add fields. */
export const syncResponseGuard = z.object({
  display: z.object({ name: z.string(), connectionName: z.string() }),
  settings: z.object({ publicUrl: z.string() }),
  media: z.array(z.unknown()),
  activeAlerts: z.array(z.unknown()),
  serverTime: z.iso.datetime(),
})

type PublicSyncResponse = Omit<SyncResponse, 'settings'> & {
  settings: Omit<SyncResponse['settings'], 'adminPin'>
}

const cacheSchema = z.object({
  formatVersion: z.literal(CACHE_FORMAT_VERSION),
  lastSyncAtMs: z.number(),
  response: z.custom<PublicSyncResponse>((value) => syncResponseGuard.safeParse(value).success),
})

const adminPinSchema = z.object({ salt: z.string(), hash: z.string(), iterationCount: z.number() })

export interface CachedSync {
  response: SyncResponse
  lastSyncAtMs: number
}

export interface DisplayCache {
  read(): Promise<CachedSync | null>
  /** The PIN's hash is stored apart, so it outlives a damaged cache. */
  readAdminPin(): Promise<SyncResponse['settings']['adminPin'] | null>
  write(sync: CachedSync): Promise<void>
  clear(): Promise<void>
}

/** The credential has a key of its own, so an interrupted write here never costs the pairing. */
export function createDisplayCache(store: KeyValueStore, secureStore: KeyValueStore): DisplayCache {
  const cacheSlot = createJsonSlot(store, 'displayCache', cacheSchema)
  const adminPinSlot = createJsonSlot(secureStore, 'adminPin', adminPinSchema)
  return {
    async read() {
      const [cache, adminPin] = await Promise.all([cacheSlot.read(), adminPinSlot.read()])
      if (!cache || !adminPin) return null
      const { response, lastSyncAtMs } = cache
      return {
        lastSyncAtMs,
        response: { ...response, settings: { ...response.settings, adminPin } },
      }
    },
    readAdminPin: adminPinSlot.read,
    async write({ response, lastSyncAtMs }) {
      const { adminPin, ...settings } = response.settings
      await Promise.all([
        adminPinSlot.write(adminPin),
        cacheSlot.write({
          formatVersion: CACHE_FORMAT_VERSION,
          lastSyncAtMs,
          response: { ...response, settings },
        }),
      ])
    },
    async clear() {
      await Promise.all([cacheSlot.remove(), adminPinSlot.remove()])
    },
  }
}
