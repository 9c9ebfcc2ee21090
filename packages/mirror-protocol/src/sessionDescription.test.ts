import fc from 'fast-check'
import { parse } from 'sdp-transform'
import { describe, expect, it } from 'vitest'
import { createDescription, HOST_CANDIDATE } from '../test/sdpSamples'
import { applyIceRestart, parseIceFragment, writeIceFragment } from './iceFragment'
import {
  findOfferProblem,
  hasDataChannel,
  hasRejectedSection,
  prepareAnswer,
  prepareOffer,
} from './sessionDescription'
import { START_BITRATE_KBPS, VIDEO_CODEC_PREFERENCE } from './tuning'

const RTX_GROUP_LINES = 'a=ssrc-group:FID 11 12\r\na=ssrc:11 cname:encoder\r\n'

describe('findOfferProblem', () => {
  it.each(['sendonly', 'sendrecv'])('accepts a %s offer', (direction) => {
    expect(findOfferProblem(createDescription({ direction }))).toBeNull()
  })

  it.each([
    ['an empty body', ''],
    ['JSON', '{"sdp":"v=0"}'],
    ['no fingerprint', createDescription().replaceAll('a=fingerprint', 'a=x')],
    ['no ICE password', createDescription().replaceAll('a=ice-pwd', 'a=x')],
    ['a very long line', `${createDescription()}a=${'x'.repeat(2000)}\r\n`],
  ])('reports %s as invalid', (_description, sdp) => {
    expect(findOfferProblem(sdp)?.code).toBe('invalid_sdp')
  })

  it.each([
    ['no video', createDescription({ sections: ['audio'] })],
    ['two video tracks', createDescription({ sections: ['video', 'video'] })],
    ['two audio tracks', createDescription({ sections: ['video', 'audio', 'audio'] })],
    ['recvonly', createDescription({ direction: 'recvonly' })],
    ['inactive', createDescription({ direction: 'inactive' })],
  ])('reports %s as unsupported', (_description, sdp) => {
    expect(findOfferProblem(sdp)?.code).toBe('unsupported_offer')
  })
})

describe('prepareOffer', () => {
  it('declares an RTX source that only its group names', () => {
    const offer = createDescription({ sections: ['video'] }) + RTX_GROUP_LINES
    expect(prepareOffer(offer)).toContain('a=ssrc:12 cname:encoder')
  })

  it('leaves a declared RTX source alone', () => {
    const offer = `${createDescription({ sections: ['video'] })}${RTX_GROUP_LINES}a=ssrc:12 cname:encoder\r\n`
    expect(prepareOffer(offer).match(/a=ssrc:12/g)).toHaveLength(1)
  })
})

describe('prepareAnswer', () => {
  const answer = prepareAnswer(createDescription({ direction: 'recvonly' }))
  const [video, audio] = parse(answer).media

  it('lists the preferred codec first', () => {
    const firstPayload = parseInt(video?.payloads ?? '')
    const codec = video?.rtp.find(({ payload }) => payload === firstPayload)?.codec
    expect(codec).toBe(VIDEO_CODEC_PREFERENCE[0])
  })

  it('sets the start bitrate on every codec, Opus included, but not on RTX', () => {
    const payloads = [...(video?.fmtp ?? []), ...(audio?.fmtp ?? [])]
      .filter(({ config }) => config.includes(`x-google-start-bitrate=${START_BITRATE_KBPS}`))
      .map(({ payload }) => payload)
    expect(new Set(payloads)).toEqual(new Set([96, 98, 102, 111]))
  })

  it('lists a routable IPv4 UDP candidate first', () => {
    const candidates = [
      HOST_CANDIDATE.replace('udp', 'tcp'),
      HOST_CANDIDATE.replace('192.168.1.20', '127.0.0.1'),
      HOST_CANDIDATE.replace('192.168.1.20', 'fd00::20'),
      HOST_CANDIDATE,
    ]
    const lines = candidates.map((candidate) => `a=${candidate}\r\n`).join('')
    const sdp = prepareAnswer(createDescription({ sections: ['video'] }) + lines)
    expect(parseIceFragment(sdp)?.candidates[0]).toBe(HOST_CANDIDATE)
  })

  it('keeps the parameters that were negotiated', () => {
    expect(answer).toContain('a=fmtp:102 packetization-mode=1;profile-level-id=42e01f;')
  })

  it('has rtcp-mux-only in each RTP section (RFC 9725, section 4.4.1)', () => {
    expect(answer.match(/^a=rtcp-mux-only\r$/gm)).toHaveLength(2)
  })
})

it('detects a data section', () => {
  expect(hasDataChannel(createDescription())).toBe(true)
  expect(hasDataChannel(createDescription({ sections: ['video'] }))).toBe(false)
})

it('detects a rejected section', () => {
  expect(hasRejectedSection(createDescription())).toBe(false)
  expect(hasRejectedSection(createDescription().replace('m=audio 9', 'm=audio 0'))).toBe(true)
})

it('refuses or processes any mutation of an offer, without throwing', () => {
  const lines = `${createDescription()}${RTX_GROUP_LINES}a=${HOST_CANDIDATE}`.split('\r\n')
  const mutation = fc.record({
    lineIndex: fc.nat(lines.length - 1),
    keptLength: fc.nat(30),
    suffix: fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.nat().map(String),
      fc.constantFrom(...lines),
    ),
  })
  fc.assert(
    fc.property(fc.array(mutation, { maxLength: 12 }), (mutations) => {
      const mutatedLines = [...lines]
      for (const { lineIndex, keptLength, suffix } of mutations) {
        mutatedLines[lineIndex] = lines[lineIndex]?.slice(0, keptLength) + suffix
      }
      const sdp = mutatedLines.join('\r\n')
      const fragment = parseIceFragment(sdp)
      if (findOfferProblem(sdp) || !fragment) return

      const sectionCount = parse(sdp).media.length
      for (const result of [
        prepareOffer(sdp),
        prepareAnswer(sdp),
        applyIceRestart(sdp, fragment),
      ]) {
        expect(parse(result).media).toHaveLength(sectionCount)
      }
      expect(parseIceFragment(writeIceFragment(fragment))?.password).toBe(fragment.password)
    }),
    { seed: 9725, numRuns: 400 },
  )
})
