import { readFileSync } from 'node:fs'
import path from 'node:path'
import { describe, expect, it } from 'vitest'
import { startWebhookScenario, syncAlerts } from '../../test/alertFixtures.js'
import { parseCapDocument } from '../cap/parseCapDocument.js'
import { SECOND_MS } from '../platform/clock.js'

// The directory holds real providers' files in messages/ and feeds/, and in messages.json and
// feeds.json the fields that an independent parser read from them. No link in them is requested.
const CORPUS_DIRECTORY = process.env.CAP_CORPUS_DIRECTORY ?? ''
const SEVERITIES = ['extreme', 'severe', 'moderate', 'minor', 'unknown']

interface IndexedInfo {
  language: string | null
  event: string
  severity: string | null
  headline: string | null
  expires: string | null
  areaDescriptions: string[]
  hasInstruction: boolean
}

interface IndexedMessage {
  identifier: string
  sender: string
  sent: string
  status: string
  references: string[]
  infos: IndexedInfo[]
}

function readCorpusFile(...segments: string[]): Buffer {
  return readFileSync(path.join(CORPUS_DIRECTORY, ...segments))
}

function readIndex<Entry>(fileName: string): Record<string, Entry> {
  return CORPUS_DIRECTORY
    ? (JSON.parse(readCorpusFile(fileName).toString()) as Record<string, Entry>)
    : {}
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim()
}

function getSeverity(info: IndexedInfo): string {
  return info.severity?.toLowerCase() ?? 'unknown'
}

/** Applies the documented rules to the index, and to the urgencies that it lacks, without the parser. */
function selectExpectedInfos(
  fileName: string,
  message: IndexedMessage,
  now: number,
): IndexedInfo[] {
  const infoTexts = readCorpusFile('messages', fileName)
    .toString()
    .split(/<(?:\w+:)?info[ >]/)
    .slice(1)
  const activeInfos = message.infos.filter(
    ({ expires }, index) =>
      !/urgency>Past<|responseType>AllClear</.test(infoTexts[index] ?? '') &&
      (!expires || Date.parse(expires) > now),
  )
  const englishInfos = activeInfos.filter(({ language }) => (language ?? 'en').startsWith('en'))
  const firstLanguageInfos = activeInfos.filter(
    ({ language }) => language === activeInfos[0]?.language,
  )
  if (message.status !== 'Actual') return []
  return englishInfos.length > 0 ? englishInfos : firstLanguageInfos
}

describe.skipIf(!CORPUS_DIRECTORY)('the CAP corpus', () => {
  const messages = readIndex<IndexedMessage>('messages.json')

  it.each(Object.entries(messages))('gives %s the documented result', async (fileName, message) => {
    const { server, display, webhook } = await startWebhookScenario()
    const now = Date.parse(message.sent) + SECOND_MS
    server.clock.set(now)

    const { body } = await webhook.post(readCorpusFile('messages', fileName)).expect(200)

    expect(body).toMatchObject({
      results: [{ message: { identifier: message.identifier, sender: message.sender } }],
    })
    const infos = selectExpectedInfos(fileName, message, now)
    const [info] = infos.toSorted(
      (first, second) =>
        SEVERITIES.indexOf(getSeverity(first)) - SEVERITIES.indexOf(getSeverity(second)),
    )
    const alerts = await syncAlerts(display)
    expect(alerts).toHaveLength(info ? 1 : 0)
    const [alert] = alerts
    if (!info || !alert) return

    const headline = collapseWhitespace(info.headline ?? info.event)
    expect(headline.length > 160 ? alert.description : alert.headline).toContain(headline)
    expect(alert.severity).toBe(getSeverity(info))
    expect(alert.areas).toEqual([
      ...new Set(infos.flatMap(({ areaDescriptions }) => areaDescriptions.map(collapseWhitespace))),
    ])
    expect(alert.instruction !== '').toBe(info.hasInstruction)
    expect(alert.description + alert.instruction).not.toMatch(/<\/?[a-z]+[ >/]|&\w+;|\ufffd/)
    expect(alert.isSilent).toBe(false)
    if (info.expires) expect(alert.expiresAt).toBe(new Date(info.expires).toISOString())
  })

  it.each([
    ['tsunami-advisory', ['alert', 'update', 'cancellation-as-update']],
    ['canada-thunderstorm', ['alert', 'partly-ended', 'ended']],
  ])('shows, updates and clears the %s chain', async (prefix, suffixes) => {
    const { server, display, webhook } = await startWebhookScenario()
    const chainIds: string[][] = []
    for (const fileName of suffixes.map((suffix) => `${prefix}-${suffix}.xml`)) {
      server.clock.set(Date.parse(messages[fileName]?.sent ?? ''))
      await webhook.post(readCorpusFile('messages', fileName)).expect(200)
      chainIds.push((await syncAlerts(display)).map(({ chainId }) => chainId))
    }
    expect(chainIds).toEqual([[expect.any(String)], chainIds[0], []])
  })

  it.each(Object.entries(readIndex<{ entryLinks: string[][] }>('feeds.json')))(
    'finds the CAP links of %s',
    (fileName, { entryLinks }) => {
      expect(parseCapDocument({ body: readCorpusFile('feeds', fileName) })).toMatchObject({
        document: {
          messages: [],
          linkedEntries: entryLinks.map((links) => ({ link: links.at(-1) })),
        },
      })
    },
  )
})
