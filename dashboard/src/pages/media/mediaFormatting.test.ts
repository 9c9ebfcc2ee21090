import { describe, expect, it } from 'vitest'
import { formatFileSize, formatUsage } from './mediaFormatting'

describe('formatFileSize', () => {
  it.each([
    [0, '0 KB'],
    [1, '1 KB'],
    [1023 * 1024, '1 MB'],
    [2.46 * 1024 ** 2, '2.5 MB'],
    [250.4 * 1024 ** 2, '250 MB'],
    [10 * 1024 ** 3, '10 GB'],
  ])('formats %d bytes as %s', (sizeBytes, expected) => {
    expect(formatFileSize(sizeBytes)).toBe(expected)
  })
})

describe('formatUsage', () => {
  const playlists = [{ id: 'lobby', name: 'Lobby' }]
  it.each([
    [{ isLogo: false, playlists: [] }, null],
    [{ isLogo: false, playlists }, 'In 1 playlist'],
    [{ isLogo: true, playlists: [] }, 'Logo'],
    [{ isLogo: true, playlists }, 'Logo, 1 playlist'],
  ])('describes %j as %j', (usage, expected) => {
    expect(formatUsage(usage)).toBe(expected)
  })
})
