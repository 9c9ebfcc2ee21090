import { act, render, screen, within } from '@testing-library/react-native'
import { Text } from 'react-native'
import { createTestMedia } from '../../test/signage/fakeMediaStorage'
import {
  createFakeSignagePlatform,
  type FakeSignagePlatform,
} from '../../test/signage/fakeSignagePlatform'
import { createSignageReply, createTestItem } from '../../test/signage/testPlaylist'
import { createSyncResponse, type SyncResponseOverrides } from '../../test/syncResponse'
import { createTestFeatureContext, type TestFeatureContext } from '../../test/testFeatureContext'
import { createSignageFeature, type SignageFeature } from './createSignageFeature'
import { FADE_DURATION_MS, RETRY_DELAY_MS } from './playbackState'
import type { PlaylistItem } from './playlistItems'
import { SignageLayer } from './SignageLayer'

const poster = createTestItem('image', 'poster')
const site = createTestItem('website', 'site')
const announcement: PlaylistItem = {
  id: 'news',
  order: 0,
  durationSec: 10,
  kind: 'template',
  templateId: 'announcement',
  templateFields: {
    theme: 'light',
    eyebrow: '',
    title: 'Book fair',
    body: '',
    photoMediaId: 'photo',
  },
}

let context: TestFeatureContext
let platform: FakeSignagePlatform
let feature: SignageFeature

// The fade runs on React Native's own timers, not on the feature's clock.
beforeAll(() => jest.useFakeTimers())

async function renderLayer(reply: SyncResponseOverrides): Promise<void> {
  context = createTestFeatureContext({ response: createSyncResponse(reply) })
  platform = createFakeSignagePlatform()
  feature = createSignageFeature(context, platform)
  await feature.start()
  render(<SignageLayer feature={feature} fallback={<Text>Ready to present</Text>} />)
  await advanceClock(0)
}

function advanceClock(durationMs: number): Promise<void> {
  return act(() => context.clock.advance(durationMs))
}

function getNextView(testId: string): ReturnType<typeof screen.getByTestId> {
  const options = { includeHiddenElements: true }
  return within(screen.getByTestId('signage-next', options)).getByTestId(testId, options)
}

function fireViewEvent(testId: string, eventName: 'onReady' | 'onError', reason?: string): void {
  act(() => getNextView(testId).props[eventName](reason))
}

test('the default template stays until the first item has loaded', async () => {
  await renderLayer(createSignageReply([poster]))
  expect(screen.getByText('Ready to present')).toBeOnTheScreen()
  const preloadedView = getNextView('image-view')

  fireViewEvent('image-view', 'onReady')

  expect(screen.getByTestId('image-view')).toBe(preloadedView)
  expect(screen.queryByText('Ready to present')).toBeNull()
  expect(feature.store.getState()).toEqual({
    nowPlaying: 'Lobby',
    storedFileCount: 1,
    totalFileCount: 1,
  })
})

test('a template waits for its photo', async () => {
  await renderLayer(createSignageReply([announcement]))
  const options = { includeHiddenElements: true }
  const layout = { width: 960, height: 448 }
  act(() =>
    screen.getByTestId('template-slide', options).props.onLayout({ nativeEvent: { layout } }),
  )
  expect(screen.queryByText('Book fair')).toBeNull()

  fireViewEvent('image-view', 'onReady')

  expect(screen.getByText('Book fair')).toBeOnTheScreen()
})

test.each([
  { state: 'mirroring' },
  { state: 'alerting' },
  { state: 'blocked' },
  { isForeground: false },
] as const)('a video pauses with %j, and then resumes', async (status) => {
  await renderLayer(createSignageReply([createTestItem('video', 'clip')]))
  expect(getNextView('video-view')).toHaveProp('isPlaying', false)
  fireViewEvent('video-view', 'onReady')

  act(() => context.displayStateStore.setState(status))
  expect(screen.getByTestId('video-view')).toHaveProp('isPlaying', false)

  act(() => context.displayStateStore.setState({ state: 'idle', isForeground: true }))
  expect(screen.getByTestId('video-view')).toHaveProp('isPlaying', true)
})

test('an item that keeps failing is reported once, with its reason', async () => {
  await renderLayer(createSignageReply([site]))

  fireViewEvent('website-view', 'onError', 'The website answered with error 500')
  await advanceClock(RETRY_DELAY_MS)
  fireViewEvent('website-view', 'onError', 'The website answered with error 500')

  expect(context.reports).toEqual([
    { type: 'signage_skip', itemId: 'site', reason: 'The website answered with error 500' },
  ])
})

test('a sync that changes nothing does not reload the next item', async () => {
  await renderLayer(createSignageReply([site]))
  const preloadedView = getNextView('website-view')

  act(() => context.completeSync(createSignageReply([site])))

  expect(getNextView('website-view')).toBe(preloadedView)
})

test('the file on screen is evicted only after its item has faded out', async () => {
  await renderLayer(createSignageReply([poster]))
  fireViewEvent('image-view', 'onReady')

  act(() => context.completeSync(createSignageReply([site])))
  await advanceClock(1000)
  fireViewEvent('website-view', 'onReady')
  await advanceClock(9000)
  expect(platform.mediaStorage.files.size).toBe(1)

  await advanceClock(FADE_DURATION_MS)
  expect(platform.mediaStorage.files.size).toBe(0)
})

test('the logo is downloaded first', async () => {
  const media = [createTestMedia('poster'), createTestMedia('logo')]

  await renderLayer({ ...createSignageReply([poster]), media, settings: { logoMediaId: 'logo' } })

  expect(platform.mediaStorage.downloads[0]?.url).toMatch(/logo$/)
})

test('unpairing returns to the default template and leaves no file or timer', async () => {
  await renderLayer(createSignageReply([poster]))
  fireViewEvent('image-view', 'onReady')

  await act(async () => {
    await feature.stop()
    await feature.clear()
  })

  expect(screen.getByText('Ready to present')).toBeOnTheScreen()
  expect(platform.mediaStorage.files.size).toBe(0)
  expect(context.clock.getTimerCount()).toBe(0)
})
