import { gzipSync } from 'node:zlib'
import { describe, expect, it, onTestFinished } from 'vitest'
import { respondWithStatus, startFeedSite } from '../../test/feedSite.js'
import { isAddressAllowed } from './addressPolicy.js'
import { createFeedClient, type FeedResponse } from './feedClient.js'

function requestFeed(
  url: string,
  options: { allowedNetworks?: string[]; timeoutMs?: number } = {},
): Promise<FeedResponse> {
  const client = createFeedClient({
    userAgent: 'Test',
    allowedNetworks: ['127.0.0.1/32'],
    ...options,
  })
  onTestFinished(() => client.close())
  return client.get(url, {}, new AbortController().signal)
}

describe('address classification', () => {
  it.each([
    '0.0.0.0',
    '10.1.2.3',
    '100.64.0.1',
    '127.0.0.1',
    '169.254.1.1',
    '172.16.0.1',
    '192.168.1.1',
    '224.0.0.1',
    '::',
    '::1',
    '::7f00:1',
    '::ffff:10.0.0.1',
    '64:ff9b::a00:1',
    '2002:a00:1::',
    'fd00::1',
    'fe80::1',
  ])('treats %s as private', (address) => {
    expect(isAddressAllowed(address, [])).toBe(false)
  })

  it.each(['11.0.0.1', '::ffff:11.0.0.1', '2a00::1'])('treats %s as public', (address) => {
    expect(isAddressAllowed(address, [])).toBe(true)
  })

  it('allows only the private networks that the operator lists', () => {
    const allowedNetworks = ['fd00::/8', '10.20.0.0/16']
    expect(isAddressAllowed('10.20.1.1', allowedNetworks)).toBe(true)
    expect(isAddressAllowed('10.21.1.1', allowedNetworks)).toBe(false)
  })
})

describe('requests', () => {
  it.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
    'does not connect to the private host %s',
    async (host) => {
      const site = await startFeedSite({ '/': 'body' })
      await expect(
        requestFeed(`http://${host}:${site.port}/`, { allowedNetworks: [] }),
      ).rejects.toThrow('private network')
      expect(site.requests).toEqual([])
    },
  )

  it('connects to a host name that resolves into an allowed network', async () => {
    const site = await startFeedSite({ '/': 'body' })
    expect((await requestFeed(`http://localhost:${site.port}/`)).body.toString()).toBe('body')
  })

  it('follows a redirect and reports the final address', async () => {
    const site = await startFeedSite({
      '/': respondWithStatus(302, { Location: '/moved' }),
      '/moved': 'body',
    })
    expect(await requestFeed(site.url)).toMatchObject({ url: `${site.url}/moved`, status: 200 })
  })

  it('does not follow a redirect to a private address', async () => {
    const privateSite = await startFeedSite({ '/': 'body' }, '127.0.0.2')
    const site = await startFeedSite({ '/': respondWithStatus(307, { Location: privateSite.url }) })
    await expect(requestFeed(site.url)).rejects.toThrow('private network')
    expect(privateSite.requests).toEqual([])
  })

  it('does not follow a redirect to another scheme', async () => {
    const site = await startFeedSite({ '/': respondWithStatus(302, { Location: 'data:,body' }) })
    await expect(requestFeed(site.url)).rejects.toThrow('does not start with https://')
  })

  it('stops a redirect loop', async () => {
    const site = await startFeedSite({ '/': respondWithStatus(302, { Location: '/' }) })
    await expect(requestFeed(site.url)).rejects.toThrow('redirects more than 5 times')
  })

  it('times out on a body that never ends', async () => {
    const site = await startFeedSite({ '/': (_request, response) => void response.write('<feed>') })
    await expect(requestFeed(site.url, { timeoutMs: 50 })).rejects.toThrow('did not answer in time')
  })

  it('limits the size after decompression', async () => {
    const body = gzipSync(Buffer.alloc(6 * 1024 * 1024))
    const site = await startFeedSite({
      '/': (_request, response) =>
        response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(body),
    })
    await expect(requestFeed(site.url)).rejects.toThrow('larger than 5 MB')
  })

  it('falls back to Last-Modified when there is no ETag', async () => {
    const lastModified = 'Mon, 01 Mar 2021 11:00:00 GMT'
    const site = await startFeedSite({
      '/': respondWithStatus(200, { 'Last-Modified': lastModified }),
    })
    expect((await requestFeed(site.url)).conditionalHeaders).toEqual({
      'If-Modified-Since': lastModified,
    })
  })
})
