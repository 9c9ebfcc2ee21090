import { describe, expect, it } from 'vitest'
import { formatIceServerLinks, parseIceServerLinks } from './iceServerLinks'

describe('ICE server links', () => {
  it('reads back the servers that it wrote', () => {
    const servers = [
      { urls: 'turn:turn.example.edu?transport=udp', username: '17:a', credential: 'a+/=' },
      { urls: 'turns:turn.example.edu:443?transport=tcp', username: '17:a', credential: 'b,;' },
    ]
    expect(parseIceServerLinks(formatIceServerLinks(servers))).toEqual(servers)
  })

  it('ignores a link with another relation', () => {
    expect(parseIceServerLinks('</events>; rel="urn:ietf:params:whip:ext:example"')).toEqual([])
  })

  it('returns no server without a header', () => {
    expect(parseIceServerLinks(null)).toEqual([])
  })
})
