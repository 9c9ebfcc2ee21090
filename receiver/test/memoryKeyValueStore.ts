import type { KeyValueStore } from '../src/platform/keyValueStore'

export interface MemoryKeyValueStore extends KeyValueStore {
  entries: Map<string, string>
}

export function createMemoryKeyValueStore(
  initialEntries: Record<string, string> = {},
): MemoryKeyValueStore {
  const entries = new Map(Object.entries(initialEntries))
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
  }
}
