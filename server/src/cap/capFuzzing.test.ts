import fc from 'fast-check'
import { expect, it } from 'vitest'
import { CAP_SENT_AT, createCapXml, createEmbeddingFeed } from '../../test/capXml.js'
import { displayAlertSchema } from '../alerts/displayAlertSchemas.js'
import { interpretCapMessage } from './interpretCapMessage.js'
import { parseCapDocument } from './parseCapDocument.js'

const FUZZ_PARAMETERS = { seed: 20270111, numRuns: 1_000 }
const FRAGMENTS = [
  '<',
  '>',
  '&',
  '&#0;',
  '<![CDATA[',
  ']]>',
  '<!--',
  '<!DOCTYPE a [',
  '<info>',
  '</alert>',
  '\ufeff',
  '<p>',
  '<br>',
  '<ul><li>',
  '&#xD800;',
  '9999-12-31T23:59:59-23:59',
  '0000-01-01T00:00:00+23:59',
  '🌊'.repeat(90),
  ',',
  ' ',
  '\n',
]

const contentSchema = displayAlertSchema.pick({
  severity: true,
  headline: true,
  areas: true,
  sentAt: true,
  expiresAt: true,
})
const textArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'grapheme' })), { maxLength: 6 })
  .map((parts) => parts.join(''))

/** Every input yields either a refusal with a reason or content that displays accept. */
function expectSafeResult(body: Uint8Array, contentType?: string): void {
  const result = parseCapDocument({ body, contentType })
  if (!result.isValid) expect(result.reason).not.toBe('')
  for (const message of result.isValid ? result.document.messages : []) {
    const interpretation = interpretCapMessage(message, 'en', CAP_SENT_AT)
    if (interpretation.kind !== 'alert') continue
    const { content } = interpretation
    const sentAt = new Date(message.sentAt).toISOString()
    const expiresAt = new Date(content.expiresAt ?? content.startsAt).toISOString()
    expect(contentSchema.safeParse({ ...content, sentAt, expiresAt }).error).toBeUndefined()
    expect(content.headline).not.toBe('')
  }
}

it('survives arbitrary bytes in arbitrary charsets', () => {
  const charsetArbitrary = fc.oneof(fc.constantFrom('utf-8', 'utf-16', 'latin1'), fc.string())
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200 }), charsetArbitrary, (body, charset) =>
      expectSafeResult(body, `text/xml; charset=${charset}`),
    ),
    FUZZ_PARAMETERS,
  )
})

it('survives splices into valid documents', () => {
  const documentArbitrary = fc.constantFrom(
    createCapXml({ referencedIdentifiers: ['a'] }),
    createEmbeddingFeed([{}, {}]),
  )
  fc.assert(
    fc.property(
      documentArbitrary,
      fc.nat(),
      fc.nat(20),
      textArbitrary,
      (xml, position, deleteCount, text) => {
        const index = position % xml.length
        expectSafeResult(Buffer.from(xml.slice(0, index) + text + xml.slice(index + deleteCount)))
      },
    ),
    FUZZ_PARAMETERS,
  )
})

it('survives arbitrary text in every field of a well-formed message', () => {
  const fieldArbitrary = fc.constantFrom(
    'language',
    'event',
    'headline',
    'description',
    'instruction',
    'severity',
    'effective',
    'expires',
  )
  const escapedArbitrary = textArbitrary.map((text) =>
    text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;'),
  )
  fc.assert(
    fc.property(
      fc.dictionary(fieldArbitrary, escapedArbitrary),
      escapedArbitrary,
      (info, reference) =>
        expectSafeResult(Buffer.from(createCapXml({ info, referencedIdentifiers: [reference] }))),
    ),
    FUZZ_PARAMETERS,
  )
})
