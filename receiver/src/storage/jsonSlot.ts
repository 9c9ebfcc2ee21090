import type { ZodType } from 'zod'
import type { KeyValueStore } from '../platform/keyValueStore'

/** One stored value. */
export interface JsonSlot<Value> {
  /** Resolves to null if the value is missing, damaged or in another format. */
  read(): Promise<Value | null>
  write(value: Value): Promise<void>
  remove(): Promise<void>
}

export function createJsonSlot<Value>(
  store: KeyValueStore,
  key: string,
  schema: ZodType<Value>,
): JsonSlot<Value> {
  return {
    async read() {
      const text = await store.getItem(key)
      try {
        return text === null ? null : schema.parse(JSON.parse(text))
      } catch {
        return null
      }
    },
    write: (value) => store.setItem(key, JSON.stringify(value)),
    remove: () => store.removeItem(key),
  }
}
