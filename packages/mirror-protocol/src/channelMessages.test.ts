import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { parseDisplayMessage, parseSenderMessage } from './channelMessages'

const MESSAGE_TYPES = ['takeover_answer', 'pause', 'stop', 'display_status', 'session_ended']

describe('control channel messages', () => {
  it('reads a known message and drops fields that a newer peer added', () => {
    const data = JSON.stringify({ type: 'pause', isPaused: true, addedLater: 1 })
    expect(parseSenderMessage(data)).toEqual({ type: 'pause', isPaused: true })
  })

  it('does not accept a message of the other direction', () => {
    expect(parseSenderMessage('{"type":"session_ended","reason":"takeover"}')).toBeNull()
    expect(parseDisplayMessage('{"type":"stop"}')).toBeNull()
  })

  it.each([
    ['binary data', new ArrayBuffer(4)],
    ['truncated JSON', '{"type":"stop"'],
    ['a wrong field type', '{"type":"pause","isPaused":"yes"}'],
    ['an oversized message', JSON.stringify({ type: 'stop', padding: 'x'.repeat(4096) })],
  ])('ignores %s', (_description, data) => {
    expect(parseSenderMessage(data)).toBeNull()
  })

  it('returns null or a message that parses to itself, for any input', () => {
    const field = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.boolean(), fc.constant('timeout'))
    const nearMessage = fc.record(
      {
        type: fc.constantFrom(...MESSAGE_TYPES),
        promptId: field,
        isAccepted: field,
        isPaused: field,
        reason: field,
      },
      { requiredKeys: ['type'] },
    )
    const input = fc.oneof(
      fc.anything(),
      fc.json(),
      nearMessage.map((value) => JSON.stringify(value)),
    )
    fc.assert(
      fc.property(input, (data) => {
        for (const parseMessage of [parseSenderMessage, parseDisplayMessage]) {
          const message = parseMessage(data)
          expect(parseMessage(JSON.stringify(message))).toEqual(message)
        }
      }),
      { seed: 9725, numRuns: 1000 },
    )
  })
})
