import { describe, expect, it } from 'vitest'
import { createDescription, HOST_CANDIDATE } from '../test/sdpSamples'
import { applyIceRestart, parseIceFragment, writeIceFragment } from './iceFragment'

const FRAGMENT = {
  usernameFragment: 'Next',
  password: 'abcdefghijklmnopqrstuvwx',
  mid: '0',
  candidates: [HOST_CANDIDATE],
}

describe('ICE fragments', () => {
  it('reads back the fragment that it wrote', () => {
    expect(parseIceFragment(writeIceFragment(FRAGMENT))).toEqual(FRAGMENT)
  })

  it('keeps a username fragment of digits as text', () => {
    const fragment = { ...FRAGMENT, usernameFragment: '1234' }
    expect(parseIceFragment(writeIceFragment(fragment))).toEqual(fragment)
  })

  it('reads credentials at session level', () => {
    const sdp = 'a=ice-ufrag:Abcd\na=ice-pwd:secret\nm=audio 9 RTP/AVP 0\na=mid:v\n'
    expect(parseIceFragment(sdp)).toMatchObject({ usernameFragment: 'Abcd', mid: 'v' })
  })

  it.each(['a=mid', 'a=ice-ufrag', 'a=ice-pwd'])('returns null without %s', (attribute) => {
    expect(parseIceFragment(writeIceFragment(FRAGMENT).replace(attribute, 'a=x'))).toBeNull()
  })

  it('replaces all credentials and candidates on a restart', () => {
    const previous = `${createDescription()}a=candidate:9 1 udp 1 10.0.0.9 9 typ host\r\n`
    const restarted = applyIceRestart(previous, FRAGMENT)
    expect(parseIceFragment(restarted)).toEqual(FRAGMENT)
    expect(restarted.match(/a=ice-ufrag:.*/g)).toEqual(Array(3).fill('a=ice-ufrag:Next'))
  })
})
