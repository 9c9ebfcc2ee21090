import { ParseOption, XmlDocument, XmlElement, XmlParseError } from 'libxml2-wasm'
import { CapError } from './capTypes.js'

const PARSE_OPTIONS = ParseOption.XML_PARSE_NONET | ParseOption.XML_PARSE_NO_XXE
const PROLOG_SIZE_BYTES = 200
const WHITESPACE_BYTES = new Set([0x09, 0x0a, 0x0d, 0x20])
const ENTITY_DECLARATION = '<!ENTITY'
// A byte order mark or an encoding declaration. A UTF-16 declaration that is readable as ASCII is
// false (.NET's StringWriter emits it), so it does not count.
const SELF_DESCRIBING_PROLOG = /^(?:[\xEF\xFE\xFF]|<\?xml[^>]*encoding\s*=\s*["'](?!utf-16))/i

/**
 * Parses `body` in the encoding that it declares, or else in the Content-Type's `charset`.
 * The caller disposes of the document.
 */
export function parseXml(body: Uint8Array, charset?: string): XmlDocument {
  // Server-side templates often emit a blank line before the XML declaration.
  const startIndex = body.findIndex((byte) => !WHITESPACE_BYTES.has(byte))
  if (startIndex === -1) throw new CapError('malformed_xml', 'The body is empty.')
  const bytes = Buffer.from(body.buffer, body.byteOffset + startIndex, body.length - startIndex)
  const prolog = bytes.toString('latin1', 0, PROLOG_SIZE_BYTES)

  let document: XmlDocument
  try {
    document = XmlDocument.fromBuffer(bytes, {
      option: PARSE_OPTIONS,
      encoding: SELF_DESCRIBING_PROLOG.test(prolog) ? undefined : charset,
    })
  } catch (error) {
    if (!(error instanceof XmlParseError)) throw error
    if (bytes.includes(ENTITY_DECLARATION)) throw createEntityError()
    throw createSyntaxError(error, prolog)
  }
  if (document.dtd && document.toString().includes(ENTITY_DECLARATION)) {
    document.dispose()
    throw createEntityError()
  }
  return document
}

/** Selects by local name, because providers omit, mix and misplace the CAP namespaces. */
export function findElements(parent: XmlElement, localName: string, axis = 'child'): XmlElement[] {
  return parent
    .find(`${axis}::*[local-name()='${localName}']`)
    .filter((node) => node instanceof XmlElement)
}

/** The trimmed, non-empty contents of every child named `localName`. */
export function readTexts(parent: XmlElement, localName: string): string[] {
  return findElements(parent, localName)
    .map((element) => element.content.trim())
    .filter((text) => text !== '')
}

export function readText(parent: XmlElement, localName: string): string {
  return readTexts(parent, localName)[0] ?? ''
}

function createEntityError(): CapError {
  return new CapError('xml_entities_forbidden', 'The XML declares entities, which is not allowed.')
}

function createSyntaxError(error: XmlParseError, prolog: string): CapError {
  if (/^<(?:!doctype\s+)?html/i.test(prolog)) {
    return new CapError('not_cap', 'The body is an HTML page, not CAP XML.')
  }
  if (/^[{[]/.test(prolog)) return new CapError('not_cap', 'The body is JSON, not CAP XML.')
  const [detail] = error.details
  const cause = detail
    ? `${detail.message.trim().slice(0, 200)} (line ${detail.line})`
    : error.message
  return new CapError('malformed_xml', `The body is not well-formed XML: ${cause}.`)
}
