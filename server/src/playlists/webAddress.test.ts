import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { createWebAddressSchema, normalizeWebAddress } from './webAddress.js'

const schema = createWebAddressSchema(60)

describe('a web address', () => {
  it.each([
    ['example.edu', 'https://example.edu/'],
    ['  WWW.Example.edu/News?week=2#top ', 'https://www.example.edu/News?week=2#top'],
    ['http://example.edu', 'http://example.edu/'],
    ['HTTPS://example.edu', 'https://example.edu/'],
    ['intranet:8080/menu', 'https://intranet:8080/menu'],
    ['192.0.2.7:3000', 'https://192.0.2.7:3000/'],
    ['bücher.example/ä', 'https://xn--bcher-kva.example/%C3%A4'],
  ])('%j becomes %j', (address, expected) => {
    expect(schema.parse(address)).toBe(expected)
  })

  it.each([
    '',
    'school news',
    'https://',
    '/news',
    'office@example.edu',
    'javascript:alert(1)',
    'file:///photo.png',
    'ftp://example.edu',
    'mailto:office@example.edu',
    `example.edu/${'ä'.repeat(10)}`,
  ])('%j is refused', (address) => {
    expect(schema.safeParse(address).success).toBe(false)
  })

  it('is HTTP or HTTPS once accepted, and a second save does not change it', () => {
    const property = fc.property(fc.oneof(fc.string(), fc.webUrl()), (address) => {
      const normalized = normalizeWebAddress(address)
      if (normalized === null) return
      expect(normalized).toMatch(/^https?:\/\//)
      expect(normalizeWebAddress(normalized)).toBe(normalized)
    })
    fc.assert(property, { seed: 6, numRuns: 500 })
  })
})
