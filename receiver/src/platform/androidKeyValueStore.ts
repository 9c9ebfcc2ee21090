import AsyncStorage from '@react-native-async-storage/async-storage'
import type { KeyValueStore } from './keyValueStore'

/** Android cannot read a database row of over 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
const CHUNK_LENGTH = 500_000
/** Constant, so that each operation is one transaction and leaves no chunk of an older value. */
const CHUNK_COUNT = 8
const MAXIMUM_BMP_CODE_POINT = 0xffff

function listChunkKeys(key: string): string[] {
  return Array.from({ length: CHUNK_COUNT }, (_value, index) => (index ? `${key}#${index}` : key))
}

function getChunkOffset(value: string, chunkIndex: number): number {
  if (chunkIndex === CHUNK_COUNT) return value.length
  const offset = chunkIndex * CHUNK_LENGTH
  // Half of a surrogate pair has no UTF-8 encoding.
  return (value.codePointAt(offset - 1) ?? 0) > MAXIMUM_BMP_CODE_POINT ? offset + 1 : offset
}

/** Splits each value over several rows, because the longest playlist exceeds the row limit. */
export const androidKeyValueStore: KeyValueStore = {
  async getItem(key) {
    const chunks = (await AsyncStorage.multiGet(listChunkKeys(key))).map(([, chunk]) => chunk)
    return chunks[0] === null ? null : chunks.join('')
  },
  setItem: (key, value) =>
    AsyncStorage.multiSet(
      listChunkKeys(key).map((chunkKey, index) => [
        chunkKey,
        value.slice(getChunkOffset(value, index), getChunkOffset(value, index + 1)),
      ]),
    ),
  removeItem: (key) => AsyncStorage.multiRemove(listChunkKeys(key)),
}
