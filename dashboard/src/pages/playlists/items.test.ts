import { describe, expect, it } from 'vitest'
import type { MediaAsset } from '../media/mediaApi'
import {
  createMediaItem,
  createWebsiteItem,
  getItemTitle,
  getTotalDurationSec,
  parseWebAddress,
} from './items'
import { indexMedia, type Item } from './playlistApi'

const VIDEO = { id: 'video', kind: 'video', fileName: 'Tour.mp4', durationMs: 42_000 } as MediaAsset

describe('parseWebAddress', () => {
  it.each([
    ['example.edu/news', 'https://example.edu/news'],
    [' http://intranet:8080 ', 'http://intranet:8080/'],
    ['', undefined],
    ['school news', undefined],
    ['javascript:alert(1)', undefined],
    ['file:///photo.png', undefined],
  ])('reads %j as %j', (address, expected) => {
    expect(parseWebAddress(address)?.href).toBe(expected)
  })
})

describe('playlist items', () => {
  it('count a video by its length, and an emptied duration as zero', () => {
    const items = [createMediaItem(VIDEO), { ...createWebsiteItem(), durationSec: NaN }]
    expect(getTotalDurationSec(items, indexMedia([VIDEO]))).toBe(42)
  })

  it('title a website by its address without the scheme', () => {
    const item = { ...createWebsiteItem(), url: 'https://example.edu/' } as Item
    expect(getItemTitle(item, indexMedia([]))).toBe('example.edu')
  })
})
