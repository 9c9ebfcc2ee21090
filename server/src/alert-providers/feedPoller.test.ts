import { describe, expect, it, vi } from 'vitest'
import {
  listLog,
  startAlertScenario,
  syncAlerts,
  syncHeadlines,
  type AlertScenario,
} from '../../test/alertFixtures.js'
import {
  createAtomFeed,
  createCapXml,
  createEmbeddingFeed,
  type CapOptions,
} from '../../test/capXml.js'
import { respondWithStatus, startFeedSite, type FeedSite } from '../../test/feedSite.js'
import { SECOND_MS } from '../platform/clock.js'
import type { Provider } from './providerSchemas.js'

const WAIT_OPTIONS = { timeout: 20_000 }
const OPEN_ENDED: CapOptions = { identifier: 'open', info: { headline: 'Open-ended' } }
const EXPIRING: CapOptions = {
  identifier: 'expiring',
  info: { headline: 'Expiring', expires: '2027-03-02T00:00:00Z' },
}
const OTHER: CapOptions = { identifier: 'other', info: { headline: 'Other' } }

interface FeedScenario extends AlertScenario {
  site: FeedSite
  providerPath: string
  /** Replaces the feed, when `page` is given, and polls it. */
  poll: (page?: FeedSite['pages'][string]) => Promise<Provider>
}

/** Links `/feed` and returns after the poll that follows linking. */
async function startFeedScenario(
  pages: FeedSite['pages'],
  feedSettings: object = {},
): Promise<FeedScenario> {
  const scenario = await startAlertScenario({
    environment: { PRIVATE_FEED_NETWORKS: '127.0.0.1/32' },
  })
  const { request } = scenario.administrator
  const site = await startFeedSite(pages)
  const feed = { url: `${site.url}/feed`, ...feedSettings }
  const reply = await request
    .post('/admin/alert-providers')
    .send({ name: 'Weather', feed })
    .expect(201)
  const providerPath = `/admin/alert-providers/${(reply.body as { provider: Provider }).provider.id}`
  const poll: FeedScenario['poll'] = async (page) => {
    if (page !== undefined) site.pages['/feed'] = page
    return (await request.post(`${providerPath}/poll`).expect(200)).body as Provider
  }
  await poll()
  return { ...scenario, site, providerPath, poll }
}

function createLinkEntry(href: string, updated = 'v1'): string {
  return `<link href="${href}"/><updated>${updated}</updated>`
}

describe('reading', () => {
  it.each(
    Object.entries({
      'one CAP document': createCapXml(),
      'Atom with embedded messages': createEmbeddingFeed([{}]),
      'Atom with links': createAtomFeed([createLinkEntry('cap.xml')]),
      RSS: '<rss><channel><item><link>/cap.xml</link></item></channel></rss>',
    }),
  )('shows the alert of %s', async (_format, feed) => {
    const { display } = await startFeedScenario({ '/feed': feed, '/cap.xml': createCapXml() })
    expect(await syncHeadlines(display)).toEqual(['Storm warning'])
  })

  it('polls by itself every 30 s', async () => {
    const { server, site, display } = await startFeedScenario({ '/feed': createAtomFeed([]) })
    site.pages['/feed'] = createCapXml()
    server.clock.advance(30 * SECOND_MS)
    await vi.waitFor(async () => expect(await syncAlerts(display)).toHaveLength(1), WAIT_OPTIONS)
  })

  it('identifies itself, and asks conditionally without ending or logging anything', async () => {
    const { site, administrator, display, poll } = await startFeedScenario({
      '/feed': createCapXml(),
    })
    await poll()
    expect(site.requests.at(-1)?.headers).toMatchObject({
      'user-agent': expect.stringMatching(/^Hallbeam\/.*hallbeam\.example\.edu/) as string,
      'if-none-match': expect.any(String) as string,
    })
    expect(await syncAlerts(display)).toHaveLength(1)
    expect(await listLog(administrator)).toMatchObject([{ outcome: 'shown', repeatCount: 1 }])
  })

  it('downloads an entry again only when it has changed', async () => {
    const { site, poll } = await startFeedScenario({
      '/feed': createAtomFeed([createLinkEntry('/cap')]),
      '/cap': createCapXml(),
    })
    const countDownloads = (): number => site.requests.filter(({ url }) => url === '/cap').length
    await poll()
    expect(countDownloads()).toBe(1)
    await poll(createAtomFeed([createLinkEntry('/cap', 'v2')]))
    expect(countDownloads()).toBe(2)
  })

  it('hides moderate alerts by default, and shows them once the filter allows', async () => {
    const feed = createCapXml({ info: { severity: 'Moderate' } })
    const { administrator, display, providerPath, poll } = await startFeedScenario({
      '/feed': feed,
    })
    expect(await syncAlerts(display)).toEqual([])

    await administrator.request
      .put(providerPath)
      .send({ ...(await poll()), minimumSeverity: 'minor' })
      .expect(200)
    await poll()

    expect(await syncAlerts(display)).toHaveLength(1)
  })
})

describe('an alert that leaves the feed', () => {
  const pages = (): FeedSite['pages'] => ({ '/feed': createEmbeddingFeed([OPEN_ENDED, EXPIRING]) })

  it('ends only if it has no expiry', async () => {
    const { display, poll } = await startFeedScenario(pages())
    await poll(createEmbeddingFeed([OTHER]))
    expect(await syncHeadlines(display)).toEqual(['Expiring', 'Other'])
  })

  it('ends if the link lists every active alert', async () => {
    const { display, poll } = await startFeedScenario(pages(), { listsEveryActiveAlert: true })
    await poll(createEmbeddingFeed([OTHER]))
    expect(await syncHeadlines(display)).toEqual(['Other'])
  })

  it.each([
    ['an empty feed', createAtomFeed([])],
    ['a 204', respondWithStatus(204)],
  ])('ends on %s', async (_reply, page) => {
    const { display, poll } = await startFeedScenario(pages())
    await poll(page)
    expect(await syncHeadlines(display)).toEqual([])
  })

  it.each([
    ['a server error', respondWithStatus(503)],
    ['a blank reply', ''],
    ['a maintenance page', '<html><body>Back soon</body></html>'],
    ['an unreadable entry', createAtomFeed([createLinkEntry('/missing')])],
  ])('stays after %s', async (_reply, page) => {
    const { display, poll } = await startFeedScenario(pages(), { listsEveryActiveAlert: true })
    expect((await poll(page)).failure).not.toBeNull()
    expect(await syncHeadlines(display)).toEqual(['Expiring', 'Open-ended'])
  })

  it('returns when the feed lists it again', async () => {
    const { display, poll } = await startFeedScenario(pages())
    await poll(createAtomFeed([]))
    await poll(createEmbeddingFeed([OPEN_ENDED]))
    expect(await syncHeadlines(display)).toEqual(['Open-ended'])
  })

  it('does not return after End alert, even when the feed drops and lists it again', async () => {
    const { administrator, display, poll } = await startFeedScenario({ '/feed': createCapXml() })
    const [alert] = await syncAlerts(display)
    await administrator.request.post(`/admin/alerts/${alert?.id}/end`).expect(200)

    for (const page of [createCapXml(), createAtomFeed([]), createCapXml()]) {
      await poll(page)
      expect(await syncAlerts(display)).toEqual([])
    }
  })

  it.each([
    ['is absent', [createAtomFeed([])]],
    ['has returned', [createAtomFeed([]), createCapXml()]],
  ])('obeys an End alert that is confirmed when it %s', async (_state, earlierPages) => {
    const { administrator, display, poll } = await startFeedScenario({ '/feed': createCapXml() })
    const [alert] = await syncAlerts(display)
    for (const page of earlierPages) await poll(page)

    await administrator.request.post(`/admin/alerts/${alert?.id}/end`).expect(200)
    await poll(createCapXml())

    expect(await syncAlerts(display)).toEqual([])
  })
})

describe('failures', () => {
  it('shows the readable entries beside a broken one, and retries that one', async () => {
    const feed = createAtomFeed([createLinkEntry('/late'), createLinkEntry('/cap')])
    const { site, display, poll } = await startFeedScenario({
      '/feed': feed,
      '/cap': createCapXml(OTHER),
    })
    expect(await syncHeadlines(display)).toEqual(['Other'])

    site.pages['/late'] = createCapXml(OPEN_ENDED)

    expect((await poll()).failure).toBeNull()
    expect(await syncHeadlines(display)).toEqual(['Open-ended', 'Other'])
  })

  it('reports a feed to every role from its third failure until it recovers', async () => {
    const { server, organization, poll } = await startFeedScenario({ '/feed': createAtomFeed([]) })
    const editor = server.createUser({ organizationId: organization.id, role: 'editor' })
    const listFailingFeeds = async (): Promise<unknown> =>
      (await editor.request.get('/admin/failing-alert-feeds').expect(200)).body as unknown

    await poll(respondWithStatus(500))
    await poll()
    expect(await listFailingFeeds()).toEqual({ items: [] })
    await poll()
    expect(await listFailingFeeds()).toMatchObject({ items: [{ name: 'Weather' }] })
    await poll(createAtomFeed([]))
    expect(await listFailingFeeds()).toEqual({ items: [] })
  })

  it('logs a repeated failure once, with its count and the start of the reply', async () => {
    const { administrator, poll } = await startFeedScenario({ '/feed': createAtomFeed([]) })
    await poll('<invoice/>')
    await poll()
    expect(await listLog(administrator)).toMatchObject([
      { outcome: 'poll_failed', repeatCount: 2, bodyExcerpt: '<invoice/>' },
    ])
  })

  it('does not follow an entry’s link to a private address', async () => {
    const privateSite = await startFeedSite({ '/cap': createCapXml() }, '127.0.0.2')
    const { poll } = await startFeedScenario({
      '/feed': createAtomFeed([createLinkEntry(`${privateSite.url}/cap`)]),
    })
    expect((await poll()).failure?.reason).toContain('private network')
    expect(privateSite.requests).toEqual([])
  })
})
