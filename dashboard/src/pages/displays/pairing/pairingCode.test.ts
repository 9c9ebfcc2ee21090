import { expect, test } from 'vitest'
import { parsePairingCode } from './pairingCode'

test.each(['K7M4QX', 'k7m4qx', ' K7M 4QX ', 'k7m-4qx', 'K7M\u00a04QX', 'K7M–4QX'])(
  '"%s" parses to the canonical code',
  (text) => {
    expect(parsePairingCode(text)).toBe('K7M4QX')
  },
)

test.each(['', 'K7M4Q', 'K7M4QXA', 'K7M4QO', 'K7M4Q1', 'https://example.edu'])(
  '"%s" is not a pairing code',
  (text) => {
    expect(parsePairingCode(text)).toBeNull()
  },
)
