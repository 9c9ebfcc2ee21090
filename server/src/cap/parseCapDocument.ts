import type { XmlElement } from 'libxml2-wasm'
import { CapError } from './capTypes.js'
import type { CapDocument, CapParseResult } from './capTypes.js'
import { readCapMessage } from './readCapMessage.js'
import { findFeedEntries, readFeedEntry } from './readFeedEntries.js'
import { findElements, parseXml } from './xml.js'

export const MAX_CAP_BODY_BYTES = 5 * 1024 * 1024
const MAX_ENTRY_COUNT = 2_000
// Roots that may legitimately hold no message: Atom, RSS 2.0, RSS 1.0, IPAWS and EDXL-DE.
const CONTAINER_NAMES = new Set(['feed', 'entry', 'rss', 'RDF', 'alerts', 'EDXLDistribution'])

export interface CapSource {
  body: Uint8Array
  contentType?: string
}

/** Reads a CAP message, a wrapper around CAP messages, or a feed that links to them. */
export function parseCapDocument({ body, contentType }: CapSource): CapParseResult {
  try {
    const xmlDocument = parseXml(body, /charset\s*=\s*"?([\w.:-]+)/i.exec(contentType ?? '')?.[1])
    try {
      return { isValid: true, document: readDocument(xmlDocument.root) }
    } finally {
      xmlDocument.dispose()
    }
  } catch (error) {
    if (!(error instanceof CapError)) throw error
    return { isValid: false, code: error.code, reason: error.message }
  }
}

function readDocument(root: XmlElement): CapDocument {
  if (root.name === 'alert') {
    return { messages: [readCapMessage(root)], invalidMessageReasons: [], linkedEntries: [] }
  }
  const alerts = findElements(root, 'alert', 'descendant')
  if (alerts.length === 0 && !CONTAINER_NAMES.has(root.name)) {
    const rootName = root.name.slice(0, 60)
    throw new CapError('not_cap', `The root element is <${rootName}>, and it holds no CAP <alert>.`)
  }
  const entries = findFeedEntries(root)
  const entryCount = Math.max(alerts.length, entries.length)
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new CapError(
      'document_too_complex',
      `The document has ${entryCount} entries; the limit is ${MAX_ENTRY_COUNT}.`,
    )
  }

  const document: CapDocument = {
    messages: [],
    invalidMessageReasons: [],
    linkedEntries: entries
      .filter((entry) => findElements(entry, 'alert', 'descendant').length === 0)
      .map(readFeedEntry),
  }
  for (const alert of alerts) {
    try {
      document.messages.push(readCapMessage(alert))
    } catch (error) {
      // One invalid entry must not hide the valid alerts beside it.
      if (!(error instanceof CapError)) throw error
      document.invalidMessageReasons.push(error.message)
    }
  }
  return document
}
