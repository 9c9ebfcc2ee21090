import { expect, it } from 'vitest'
import { parseProductionSettings } from './settings.js'

const PUBLIC_URL = 'https://hallbeam.example.edu/'

it('needs only PUBLIC_URL, and listens on loopback by default', () => {
  expect(parseProductionSettings({ PUBLIC_URL, PORT: '' })).toMatchObject({
    publicUrl: 'https://hallbeam.example.edu',
    host: '127.0.0.1',
    port: 4000,
    trustedProxies: ['loopback'],
    turn: null,
  })
})

it.each([
  ['PUBLIC_URL', { PUBLIC_URL: undefined }],
  ['PUBLIC_URL', { PUBLIC_URL: 'hallbeam' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'http://hallbeam.example.edu' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'https://example.edu/hallbeam' }],
  ['PORT', { PORT: 'http' }],
  ['TRUST_PROXY', { TRUST_PROXY: 'true' }],
  ['TRUST_PROXY', { TRUST_PROXY: '1' }],
  ['TRUST_PROXY', { TRUST_PROXY: '0.0.0.0/0' }],
  ['PRIVATE_FEED_NETWORKS', { PRIVATE_FEED_NETWORKS: '10.0.0.1' }],
  ['TURN_SECRET', { TURN_URLS: 'turn:turn.example.edu' }],
  ['TURN_SECRET', { TURN_URLS: 'turn:turn.example.edu', TURN_SECRET: 'short' }],
  ['TURN_URLS', { TURN_URLS: 'turn.example.edu', TURN_SECRET: 'x'.repeat(32) }],
])('names %s when it refuses %j', (name, environment) => {
  expect(() => parseProductionSettings({ PUBLIC_URL, ...environment })).toThrow(`${name}:`)
})
