import { expect, test } from 'vitest'
import { createPreferencesStore, rememberDisplay, resolveDisplay } from './preferences'
import { createMemoryStorage } from './test/memoryStorage'
import { LAN_URL, SERVER_URL, TARGET } from './test/testSender'

function failAccess(): never {
  throw new Error('Storage is blocked.')
}

test('preferences survive a restart', () => {
  const storage = createMemoryStorage()
  createPreferencesStore(storage).setState({ senderName: 'Lab cart' })

  expect(createPreferencesStore(storage).getState().senderName).toBe('Lab cart')
})

test('an invalid stored field falls back to its default and spares the others', () => {
  const state = { senderName: 'Lab cart', recentDisplays: 'junk' }
  const storage = { ...createMemoryStorage(), getItem: () => JSON.stringify({ state }) }

  expect(createPreferencesStore(storage).getState()).toMatchObject({
    senderName: 'Lab cart',
    recentDisplays: [],
  })
})

test('blocked storage still loads, and keeps changes in memory', async () => {
  const storage = { getItem: failAccess, setItem: failAccess, removeItem: failAccess }
  const store = createPreferencesStore(storage)
  await store.loaded

  store.setState({ contentMode: 'video' })

  expect(store.getState().contentMode).toBe('video')
})

test('recent displays are the last five, newest first, each once', () => {
  const store = createPreferencesStore(createMemoryStorage())

  for (const connectionName of ['A', 'B', 'C', 'D', 'E', 'F', 'd']) {
    rememberDisplay(store, { ...TARGET, connectionName })
  }

  const names = store.getState().recentDisplays.map((display) => display.connectionName)
  expect(names).toEqual(['d', 'F', 'E', 'C', 'B'])
})

test("a typed name takes a known display's LAN address, on the same server only", () => {
  const knownDisplay = { ...TARGET, lanUrl: LAN_URL }

  expect(resolveDisplay('room-204', SERVER_URL, [knownDisplay])).toEqual(knownDisplay)
  expect(resolveDisplay('Room 204', 'https://example.org', [knownDisplay]).lanUrl).toBeNull()
})
