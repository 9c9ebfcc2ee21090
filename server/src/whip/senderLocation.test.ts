import { describe, expect, it } from 'vitest'
import { isOffSite } from './senderLocation.js'

describe('isOffSite', () => {
  it.each([
    ['the display’s own public address', '203.0.113.7', '203.0.113.7'],
    ['the display’s IPv6 network', '2001:db8:1:2::9', '2001:db8:1:2:aaaa::1'],
    ['a private address', '10.20.0.5', '10.30.0.9'],
    ['a unique local address', 'fd00::5', '203.0.113.7'],
    ['loopback', '127.0.0.1', undefined],
  ])('is false for %s', (_description, senderAddress, displayAddress) => {
    expect(isOffSite(senderAddress, displayAddress)).toBe(false)
  })

  it.each([
    ['another public address', '198.51.100.4', '203.0.113.7'],
    ['another IPv6 network', '2001:db8:1:3::9', '2001:db8:1:2::1'],
    ['a public address when the server is on the premises', '198.51.100.4', '10.30.0.9'],
    ['an address that cannot be parsed', 'unknown', '203.0.113.7'],
  ])('is true for %s', (_description, senderAddress, displayAddress) => {
    expect(isOffSite(senderAddress, displayAddress)).toBe(true)
  })
})
