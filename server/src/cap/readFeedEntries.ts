import type { XmlElement } from 'libxml2-wasm'
import type { FeedEntry } from './capTypes.js'
import { findElements, readText } from './xml.js'

const VERSION_ELEMENTS = ['updated', 'published', 'pubDate', 'sent']
const UNTYPED_LINK_RANK = 2

/** The Atom entries and RSS items under `root`. */
export function findFeedEntries(root: XmlElement): XmlElement[] {
  return ['entry', 'item'].flatMap((name) => findElements(root, name, 'descendant-or-self'))
}

/** Picks the link most likely to be the CAP message; an entry often links to a web page too. */
export function readFeedEntry(entry: XmlElement): FeedEntry {
  const links = [...findElements(entry, 'link'), ...findElements(entry, 'enclosure')]
    .map((element) => ({
      url: (element.attr('href')?.value ?? element.attr('url')?.value ?? element.content).trim(),
      rank: rankMediaType(element.attr('type')?.value ?? ''),
    }))
    .filter(({ url }) => url !== '')
    .sort((first, second) => first.rank - second.rank)
  return {
    link: links[0]?.url ?? null,
    version: VERSION_ELEMENTS.map((name) => readText(entry, name)).join(''),
  }
}

function rankMediaType(mediaType: string): number {
  if (/cap\+xml|common-alerting-protocol/i.test(mediaType)) return 0
  if (/\/xml/i.test(mediaType)) return 1
  return mediaType === '' ? UNTYPED_LINK_RANK : UNTYPED_LINK_RANK + 1
}
