import AsyncStorage from '@react-native-async-storage/async-storage'
import { androidKeyValueStore } from './androidKeyValueStore'

const ROW_LIMIT_BYTES = 2 * 1024 ** 2
const LONG_VALUE = '給食'.repeat(600_000)

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)

/** The rows in UTF-8, as SQLite stores them. */
async function listRows(): Promise<Buffer[]> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  return entries.map(([, value]) => Buffer.from(value ?? ''))
}

beforeEach(() => AsyncStorage.clear())

test("a value of 3.6 MB is stored in rows below Android's limit, and read back whole", async () => {
  await androidKeyValueStore.setItem('cache', LONG_VALUE)

  expect(Math.max(...(await listRows()).map((row) => row.length))).toBeLessThan(ROW_LIMIT_BYTES)
  expect((await androidKeyValueStore.getItem('cache')) === LONG_VALUE).toBe(true)
})

test('no row ends inside a surrogate pair', async () => {
  const value = `a${'🍎'.repeat(600_000)}`

  await androidKeyValueStore.setItem('cache', value)

  expect((await listRows()).join('') === value).toBe(true)
})

test('a short value replaces all of a long one', async () => {
  await androidKeyValueStore.setItem('cache', LONG_VALUE)

  await androidKeyValueStore.setItem('cache', 'short')

  expect(await androidKeyValueStore.getItem('cache')).toBe('short')
})

test('a removed value leaves no data', async () => {
  await androidKeyValueStore.setItem('cache', LONG_VALUE)

  await androidKeyValueStore.removeItem('cache')

  expect((await listRows()).join('')).toBe('')
  expect(await androidKeyValueStore.getItem('cache')).toBeNull()
})
