import { describe, expect, it } from 'vitest'
import {
  CAP_SENT_AT,
  createAtomFeed,
  createCapXml,
  createEmbeddingFeed,
} from '../../test/capXml.js'
import type { CapDocument, CapMessage, CapParseResult } from './capTypes.js'
import { parseCapDocument } from './parseCapDocument.js'

const ALERT_XML = createCapXml()
const ACCENTED_XML = createCapXml({ info: { headline: 'Évacuez' } })

function parseBody(body: string | Buffer, contentType?: string): CapParseResult {
  return parseCapDocument({ body: Buffer.from(body), contentType })
}

function readDocument(body: string | Buffer, contentType?: string): CapDocument {
  const result = parseBody(body, contentType)
  if (!result.isValid) throw new Error(result.reason)
  return result.document
}

function readMessage(body: string | Buffer, contentType?: string): CapMessage | undefined {
  return readDocument(body, contentType).messages[0]
}

function declareEncoding(encoding: string): string {
  return `<?xml version="1.0" encoding="${encoding}"?>${ACCENTED_XML}`
}

describe('equivalent forms of one message', () => {
  it.each(
    Object.entries({
      'CAP 1.1': ALERT_XML.replace('cap:1.2', 'cap:1.1'),
      'CAP 1.0': ALERT_XML.replace(/urn:[^"]+/, 'http://www.incident.com/cap/1.0'),
      'no namespace': ALERT_XML.replace(/ xmlns="[^"]+"/, ''),
      'a prefix': ALERT_XML.replace(/<(\/?)/g, '<$1cap:').replace('xmlns', 'xmlns:cap'),
      'an info outside the namespace': ALERT_XML.replace('<info>', '<info xmlns="">'),
      CDATA: ALERT_XML.replace('Storm warning', '<![CDATA[Storm warning]]>'),
      'padded values in another case': createCapXml({
        status: ' ACTUAL\n',
        info: { severity: 'severe ' },
      }),
      'a blank line before the declaration': `\r\n<?xml version="1.0"?>${ALERT_XML}`,
      'a DOCTYPE without entities': `<!DOCTYPE alert SYSTEM "cap.dtd">${ALERT_XML}`,
      'a signature': ALERT_XML.replace(
        '</alert>',
        '<Signature xmlns="http://www.w3.org/2000/09/xmldsig#"><SignatureValue>AA==</SignatureValue></Signature></alert>',
      ),
      'an Atom wrapper': createEmbeddingFeed([{}]),
      'an EDXL-DE wrapper': `<EDXLDistribution xmlns="urn:oasis:names:tc:emergency:EDXL:DE:1.0"><contentObject><xmlContent><embeddedXMLContent>${ALERT_XML}</embeddedXMLContent></xmlContent></contentObject></EDXLDistribution>`,
      'a zone offset without a colon': createCapXml({ sent: '2027-03-01T06:00:00-0500' }),
    }),
  )('reads %s', (_form, xml) => {
    expect(readDocument(xml)).toEqual(readDocument(ALERT_XML))
  })
})

describe('encodings', () => {
  it.each([
    ['UTF-8 with a BOM', Buffer.from(`\ufeff${ACCENTED_XML}`), 'text/xml'],
    [
      'UTF-16 with a BOM',
      Buffer.from(`\ufeff${declareEncoding('UTF-16')}`, 'utf16le'),
      'text/xml; charset=utf-8',
    ],
    [
      'a declared encoding',
      Buffer.from(declareEncoding('ISO-8859-1'), 'latin1'),
      'text/xml; charset=utf-8',
    ],
    [
      'the charset of an undeclared encoding',
      Buffer.from(ACCENTED_XML, 'latin1'),
      'text/xml; charset="windows-1252"',
    ],
    [
      'the charset of a falsely declared UTF-16',
      Buffer.from(declareEncoding('utf-16')),
      'text/xml; charset=utf-8',
    ],
  ])('honours %s', (_form, body, contentType) => {
    expect(readMessage(body, contentType)?.infos[0]?.headline).toBe('Évacuez')
  })
})

describe('tolerated deviations', () => {
  it.each(['', 'Catastrophic'])('reads the severity "%s" as unknown', (severity) => {
    expect(readMessage(createCapXml({ info: { severity } }))?.infos[0]?.severity).toBe('unknown')
  })

  it('reads an unknown msgType as Alert, with a warning', () => {
    expect(readMessage(createCapXml({ msgType: 'Notice' }))).toMatchObject({
      messageType: 'Alert',
      warnings: [expect.stringContaining('"Notice"')],
    })
  })

  it('reads a sent time without a zone as UTC, with a warning', () => {
    expect(readMessage(createCapXml({ sent: '2027-03-01T11:00:00' }))).toMatchObject({
      sentAt: CAP_SENT_AT,
      warnings: [expect.stringContaining('UTC')],
    })
  })

  it('ignores an expiry without a zone instead of guessing one', () => {
    expect(readMessage(createCapXml({ info: { expires: '2027-03-01T07:00:00' } }))).toMatchObject({
      infos: [{ expiresAt: null }],
      warnings: [expect.stringContaining('<expires>')],
    })
  })

  it('keeps every one of several instructions', () => {
    const message = readMessage(
      createCapXml({ info: { instruction: ['Go inside.', 'Stay there.'] } }),
    )
    expect(message?.infos[0]?.instruction).toBe('Go inside.\n\nStay there.')
  })

  it.each([
    ['triples', 'a@example.org,one,2027-01-01T00:00:00Z\n a@example.org,two,2027-01-01T00:00:00Z'],
    [
      'triples with spaces',
      'County EMA, one, 2027-01-01T00:00:00Z County EMA,two,2027-01-01T00:00:00Z',
    ],
    ['triples joined by commas', 'a,one,2027-01-01T00:00:00Z,a,two,2027-01-01T00:00:00Z'],
    ['CAP 1.0 pairs', 'one/a@example.org two/a@example.org'],
    ['bare identifiers', 'one two'],
  ])('reads references written as %s', (_form, references) => {
    const xml = ALERT_XML.replace('<info>', `<references>${references}</references><info>`)
    expect(readMessage(xml)?.referencedIdentifiers).toEqual(expect.arrayContaining(['one', 'two']))
  })
})

describe('feeds', () => {
  it('keeps the valid messages beside an invalid one', () => {
    expect(
      readDocument(createEmbeddingFeed([{ identifier: '' }, { identifier: 'valid' }])),
    ).toMatchObject({
      messages: [{ identifier: 'valid' }],
      invalidMessageReasons: ['The CAP message has no <identifier>.'],
    })
  })

  it('prefers an entry’s CAP link to its web page', () => {
    const links =
      '<link type="text/html" href="/page"/><link type="application/cap+xml" href="/cap"/>'
    expect(readDocument(createAtomFeed([`${links}<updated>v1</updated>`])).linkedEntries).toEqual([
      { link: '/cap', version: 'v1' },
    ])
  })

  it('reads the links of RSS items but not of the channel', () => {
    const rss = '<rss><channel><link>/home</link><item><link> /cap </link></item></channel></rss>'
    expect(readDocument(rss).linkedEntries).toEqual([{ link: '/cap', version: '' }])
  })
})

describe('refusals', () => {
  const entityXml = `<!DOCTYPE alert [<!ENTITY name "Storm">]>${ALERT_XML}`
  const nestedEntities = Array.from(
    { length: 9 },
    (_, index) => `<!ENTITY e${index + 1} "${`&e${index};`.repeat(10)}">`,
  )

  it.each([
    ['an empty body', ' ', 'malformed_xml', 'empty'],
    ['truncated XML', ALERT_XML.slice(0, 150), 'malformed_xml', 'line 1'],
    [
      'bytes outside the encoding',
      Buffer.from(ACCENTED_XML, 'latin1'),
      'malformed_xml',
      'encoding',
    ],
    ['an entity declaration', entityXml, 'xml_entities_forbidden', 'entities'],
    [
      'an entity declaration in UTF-16',
      Buffer.from(`\ufeff${entityXml}`, 'utf16le'),
      'xml_entities_forbidden',
      'entities',
    ],
    [
      'exponential entities',
      `<!DOCTYPE a [<!ENTITY e0 "x">${nestedEntities.join('')}]><a>&e9;</a>`,
      'xml_entities_forbidden',
      'entities',
    ],
    ['JSON', '{"headline":"Storm"}', 'not_cap', 'JSON'],
    ['a web page', '<!doctype html><p>Sign in', 'not_cap', 'HTML'],
    ['other XML', '<invoice/>', 'not_cap', '<invoice>'],
    ['a message without a sender', createCapXml({ sender: '' }), 'invalid_cap', '<sender>'],
    ['an impossible date', createCapXml({ sent: '2027-02-30T00:00:00Z' }), 'invalid_cap', '<sent>'],
    ['an unknown status', createCapXml({ status: 'Live' }), 'invalid_cap', '"Live"'],
    [
      'too many entries',
      createAtomFeed(Array<string>(2_001).fill('')),
      'document_too_complex',
      '2000',
    ],
  ])('names the cause for %s', (_input, body, code, cause) => {
    expect(parseBody(body)).toEqual({
      isValid: false,
      code,
      reason: expect.stringContaining(cause) as string,
    })
  })
})
