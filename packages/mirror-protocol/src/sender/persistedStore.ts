import type { z } from 'zod'
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware'
import { createStore, type StoreApi } from 'zustand/vanilla'

export interface PersistedStore<State> extends StoreApi<State> {
  /** Resolves once the stored value has been read, or has proved unreadable. */
  loaded: Promise<void>
}

/**
 * `schema` supplies a default for every field, which replaces a missing or invalid stored value.
 * Storage that is full or blocked costs only the persistence.
 */
export function createPersistedStore<State extends object>(
  storageKey: string,
  schema: z.ZodType<State>,
  storage: StateStorage,
): PersistedStore<State> {
  const defaults = schema.parse({})
  let markLoaded = (): void => undefined
  const loaded = new Promise<void>((resolve) => (markLoaded = resolve))
  const tolerantStorage: StateStorage = {
    ...storage,
    async setItem(key, value) {
      try {
        await storage.setItem(key, value)
      } catch {
        // The value stays in memory.
      }
    },
  }
  const store = createStore<State>()(
    persist(() => defaults, {
      name: storageKey,
      storage: createJSONStorage(() => tolerantStorage),
      merge: (stored) => schema.catch(defaults).parse(stored),
      onRehydrateStorage: () => () => markLoaded(),
    }),
  )
  return { ...store, loaded }
}
