import { DEFAULT_TEMPLATE_ID, startPlayerHarness } from '../../test/signage/playerHarness'
import { createTestItem, createTestPlaylist } from '../../test/signage/testPlaylist'
import {
  DOWNLOAD_GRACE_MS,
  FADE_DURATION_MS,
  PRELOAD_LEAD_MS,
  RETRY_DELAY_MS,
  STALL_TIMEOUT_MS,
} from './playbackState'
import type { PlaylistItem } from './playlistItems'

const poster = createTestItem('image', 'poster', 10)
const flyer = createTestItem('image', 'flyer', 5)
const site = createTestItem('website', 'site', 20)
const clip = createTestItem('video', 'clip', 5)

describe('timing', () => {
  test('items play in order and loop at their durations', async () => {
    const { clock, showings } = startPlayerHarness([poster, site])

    await clock.advance(45_000)

    expect(showings).toEqual([
      ['poster', 0],
      ['site', 10_000],
      ['poster', 30_000],
      ['site', 40_000],
    ])
  })

  test('the previous item stays above the new one for the length of the fade', async () => {
    const { clock, player } = startPlayerHarness([poster, site])

    await clock.advance(10_000 + FADE_DURATION_MS - 1)
    expect(player.store.getState().outgoing?.item?.id).toBe('poster')
    await clock.advance(1)
    expect(player.store.getState().outgoing).toBeNull()
  })

  test('after a long item, the next one loads only shortly before it is due', async () => {
    const { clock, loadedIds } = startPlayerHarness([{ ...poster, durationSec: 3600 }, site])

    await clock.advance(3_600_000 - PRELOAD_LEAD_MS - 1)
    expect(loadedIds).toEqual(['poster'])
    await clock.advance(1)
    expect(loadedIds).toEqual(['poster', 'site'])
  })

  test('a lone website gets a new view on every loop', async () => {
    const { clock, getCurrentKey } = startPlayerHarness([site])
    await clock.advance(0)
    const firstKey = getCurrentKey()

    await clock.advance(20_000)

    expect(getCurrentKey()).not.toBe(firstKey)
  })

  test('a pause keeps the remaining time and releases the preloaded item', async () => {
    const { clock, player, showings } = startPlayerHarness([poster, site])
    await clock.advance(4000)

    player.setPaused(true)
    await clock.advance(60_000)
    expect(player.store.getState().next).toBeNull()
    player.setPaused(false)
    await clock.advance(6000)

    expect(showings).toEqual([
      ['poster', 0],
      ['site', 70_000],
    ])
  })
})

describe('video', () => {
  test('a video plays to its end, whatever its duration field says', async () => {
    const { clock, player, showings, loadedIds, getCurrentKey } = startPlayerHarness([clip, poster])
    for (let positionMs = 1000; positionMs <= 60_000; positionMs += 1000) {
      await clock.advance(1000)
      player.handleProgress(getCurrentKey(), positionMs, 60_000)
      expect(loadedIds.includes('poster')).toBe(positionMs >= 60_000 - PRELOAD_LEAD_MS)
    }

    player.handleEnd(getCurrentKey())

    expect(showings).toEqual([
      ['clip', 0],
      ['poster', 60_000],
    ])
  })

  test('a video whose position stops advancing is skipped', async () => {
    const { clock, player, skips, getCurrentKey } = startPlayerHarness([clip, poster])
    await clock.advance(1000)
    player.handleProgress(getCurrentKey(), 1000, 8000)
    await clock.advance(STALL_TIMEOUT_MS - 1)
    player.handleProgress(getCurrentKey(), 1000, 8000)

    await clock.advance(1)

    expect(skips).toEqual([['clip', 'The video stalled']])
    expect(player.store.getState().current.item?.id).toBe('poster')
  })

  test('a paused video has not stalled', async () => {
    const { clock, player, skips } = startPlayerHarness([clip, poster])
    await clock.advance(1000)

    player.setPaused(true)
    await clock.advance(10 * STALL_TIMEOUT_MS)

    expect(skips).toEqual([])
  })
})

describe('skips', () => {
  test('a website that has not loaded in 15 s is skipped, and the current item stays until then', async () => {
    const { clock, showings, skips } = startPlayerHarness([poster, site, flyer], {
      loadResults: { site: 'hanging' },
    })

    await clock.advance(16_000)

    expect(showings).toEqual([
      ['poster', 0],
      ['flyer', FADE_DURATION_MS + 15_000],
    ])
    expect(skips).toEqual([['site', 'The website did not load within 15 seconds']])
  })

  test('an item that fails to load costs no time', async () => {
    const { clock, showings } = startPlayerHarness([poster, site, flyer], {
      loadResults: { site: 'error' },
    })

    await clock.advance(10_000)

    expect(showings).toEqual([
      ['poster', 0],
      ['flyer', 10_000],
    ])
  })

  test('an item that fails on screen is cut at once, without a fade', async () => {
    const { clock, player, getCurrentKey } = startPlayerHarness([site, poster])
    await clock.advance(5000)

    player.handleError(getCurrentKey(), 'The website crashed')

    expect(player.store.getState()).toMatchObject({
      current: { item: { id: 'poster' } },
      outgoing: null,
    })
  })

  test('a lone item that fails on screen does not return for 30 s', async () => {
    const { clock, player, showings, getCurrentKey } = startPlayerHarness([clip])
    await clock.advance(1000)

    player.handleError(getCurrentKey(), 'The video could not be played')
    await clock.advance(RETRY_DELAY_MS)

    expect(showings).toEqual([
      ['clip', 0],
      [DEFAULT_TEMPLATE_ID, 1000],
      ['clip', 1000 + RETRY_DELAY_MS],
    ])
  })

  test('a file that does not arrive is skipped', async () => {
    const { clock, showings, skips } = startPlayerHarness([poster, site], {
      missingMediaIds: new Set(['poster']),
    })

    await clock.advance(DOWNLOAD_GRACE_MS)

    expect(showings).toEqual([['site', DOWNLOAD_GRACE_MS]])
    expect(skips).toEqual([['poster', 'The file has not been downloaded yet']])
  })

  test('an item of an unknown kind is skipped', async () => {
    const { clock, skips } = startPlayerHarness([
      JSON.parse('{"id":"feed","kind":"feed"}') as PlaylistItem,
      site,
    ])

    await clock.advance(0)

    expect(skips).toEqual([['feed', 'This item needs a newer version of the app']])
  })

  test('with nothing playable, the default template shows and each item is tried every 30 s', async () => {
    const loadResults: Record<string, 'error'> = {}
    const { clock, showings, loadedIds } = startPlayerHarness([site], { loadResults })
    await clock.advance(0)
    loadResults.site = 'error'

    await clock.advance(20_000 + 2 * RETRY_DELAY_MS)
    delete loadResults.site
    await clock.advance(RETRY_DELAY_MS)

    expect(showings).toEqual([
      ['site', 0],
      [DEFAULT_TEMPLATE_ID, 20_000],
      ['site', 110_000],
    ])
    expect(loadedIds).toHaveLength(5)
  })
})

describe('a changed playlist', () => {
  test.each([
    ['continues after the current item', createTestPlaylist([flyer, site, clip, poster]), 'clip'],
    [
      'continues where a deleted current item was',
      createTestPlaylist([poster, clip, flyer]),
      'clip',
    ],
    [
      'starts from the top if it is another playlist',
      createTestPlaylist([clip, site, flyer], 'other'),
      'clip',
    ],
    ['gives way to the default template if it is removed', null, DEFAULT_TEMPLATE_ID],
  ])('%s, at the next boundary', async (_title, playlist, expectedId) => {
    const { clock, player, showings } = startPlayerHarness([poster, site, flyer])
    await clock.advance(25_000)

    player.setPlaylist(playlist)
    await clock.advance(5000)

    expect(showings.slice(2)).toEqual([[expectedId, 30_000]])
  })

  test('replaces the default template at once', async () => {
    const { clock, player, showings } = startPlayerHarness([site], {
      loadResults: { site: 'error' },
    })
    await clock.advance(1000)

    player.setPlaylist(createTestPlaylist([poster]))
    await clock.advance(0)

    expect(showings).toEqual([['poster', 1000]])
  })
})
