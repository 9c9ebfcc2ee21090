import type { XmlElement } from 'libxml2-wasm'
import { z } from 'zod'
import { alertSeveritySchema } from '../alerts/displayAlertSchemas.js'
import { CAP_MESSAGE_TYPES, CAP_STATUSES, CapError } from './capTypes.js'
import type { CapInfo, CapMessage } from './capTypes.js'
import { convertToPlainText, convertToSingleLine, truncateAtWord } from './plainText.js'
import { findElements, readText, readTexts } from './xml.js'

const MAX_IDENTIFIER_LENGTH = 1_000
const MAX_REFERENCE_COUNT = 1_000
const MAX_INFO_COUNT = 1_000
// Bounds what is broadcast to every display. Real messages stay under a third of it.
const MAX_TEXT_LENGTH = 20_000
const MAX_QUOTED_LENGTH = 60
const DEFAULT_LANGUAGE = 'en'

const dateTimeSchema = z.iso.datetime({ offset: true })

/** Reads one `<alert>` element of CAP 1.0, 1.1 or 1.2. Throws a CapError that names the field. */
export function readCapMessage(alert: XmlElement): CapMessage {
  const warnings = new Set<string>()
  const identifier = readRequiredText(alert, 'identifier')
  const sender = readRequiredText(alert, 'sender')
  const sentAt = readSentTime(alert, warnings)

  const statusText = readRequiredText(alert, 'status')
  const status = matchCode(CAP_STATUSES, statusText)
  if (!status) {
    const allowedValues = CAP_STATUSES.join(', ')
    throw new CapError(
      'invalid_cap',
      `<status> is ${quoteText(statusText)}; use one of ${allowedValues}.`,
    )
  }
  const typeText = readText(alert, 'msgType')
  const messageType = matchCode(CAP_MESSAGE_TYPES, typeText)
  if (!messageType) warnings.add(`<msgType> is ${quoteText(typeText)} and was read as Alert.`)

  const referencedIdentifiers = parseReferences(readTexts(alert, 'references').join(' '))
  const infoElements = findElements(alert, 'info')
  assertCount('references', referencedIdentifiers.length, MAX_REFERENCE_COUNT)
  assertCount('<info> blocks', infoElements.length, MAX_INFO_COUNT)
  const infos = infoElements.map((info) => readInfo(info, warnings))

  return {
    identifier,
    sender,
    sentAt,
    status,
    messageType: messageType ?? 'Alert',
    referencedIdentifiers,
    infos,
    warnings: [...warnings],
  }
}

function readInfo(info: XmlElement, warnings: Set<string>): CapInfo {
  const readLimited = (localName: string, convert: (text: string) => string): string => {
    const text = convert(readTexts(info, localName).join('\n\n'))
    if (text.length > MAX_TEXT_LENGTH) {
      warnings.add(`<${localName}> was cut to ${MAX_TEXT_LENGTH} characters.`)
    }
    return truncateAtWord(text, MAX_TEXT_LENGTH)
  }
  const hasValue = (parent: XmlElement, localName: string, value: string): boolean =>
    readTexts(parent, localName).some((text) => matchCode([value], text))

  return {
    language: readText(info, 'language') || DEFAULT_LANGUAGE,
    event: readLimited('event', convertToSingleLine),
    headline: readLimited('headline', convertToSingleLine),
    instruction: readLimited('instruction', convertToPlainText),
    description: readLimited('description', convertToPlainText),
    severity: matchCode(alertSeveritySchema.options, readText(info, 'severity')) ?? 'unknown',
    isEventOver: hasValue(info, 'responseType', 'AllClear') || hasValue(info, 'urgency', 'Past'),
    isSilent: findElements(info, 'parameter').some(
      (parameter) =>
        hasValue(parameter, 'valueName', 'silent') && hasValue(parameter, 'value', 'true'),
    ),
    effectiveAt: readOptionalTime(info, 'effective', warnings),
    expiresAt: readOptionalTime(info, 'expires', warnings),
    areas: findElements(info, 'area')
      .map((area) => convertToSingleLine(readText(area, 'areaDesc')))
      .filter((area) => area !== ''),
  }
}

/**
 * Extracts the identifiers from whitespace-separated `sender,identifier,sent` triples (CAP 1.1 and
 * 1.2), `identifier/sender` pairs (CAP 1.0) or bare identifiers.
 */
function parseReferences(references: string): string[] {
  const tokens = references.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').split(' ')
  // Beside triples, a token without a comma is part of a sender name that contains a space.
  const identifiers = references.includes(',')
    ? tokens.flatMap((token) => token.split(',').filter((_, index) => index % 3 === 1))
    : tokens.flatMap((token) => [token, token.replace(/\/[^/]*$/, '')])
  return [...new Set(identifiers)].filter((identifier) => identifier !== '')
}

function readSentTime(alert: XmlElement, warnings: Set<string>): number {
  const text = readRequiredText(alert, 'sent')
  const sentAt = parseTime(text)
  if (sentAt !== null) return sentAt
  // The sent time only orders a provider's messages, so an assumed zone cannot hide an alert.
  const sentAtUtc = parseTime(`${text}Z`)
  if (sentAtUtc === null) {
    const example = '2027-01-31T09:30:00-05:00'
    throw new CapError(
      'invalid_cap',
      `<sent> is ${quoteText(text)}; use a time such as ${example}.`,
    )
  }
  warnings.add('<sent> has no time zone and was read as UTC.')
  return sentAtUtc
}

/** An unreadable time is ignored, because a guessed zone could delay or expire a live alert. */
function readOptionalTime(
  info: XmlElement,
  localName: string,
  warnings: Set<string>,
): number | null {
  const text = readText(info, localName)
  const time = parseTime(text)
  if (text && time === null) {
    warnings.add(`<${localName}> is not a time with a time zone and was ignored.`)
  }
  return time
}

function parseTime(text: string): number | null {
  const isoText = text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
  if (!dateTimeSchema.safeParse(isoText).success) return null
  // A zone offset can push the "never" sentinel 9999-12-31 past the range of four-digit years.
  return Math.max(0, Math.min(Date.parse(isoText), Date.UTC(9999, 11, 31)))
}

function readRequiredText(alert: XmlElement, localName: string): string {
  const text = readText(alert, localName)
  if (!text) throw new CapError('invalid_cap', `The CAP message has no <${localName}>.`)
  assertCount(`characters in <${localName}>`, text.length, MAX_IDENTIFIER_LENGTH)
  return text
}

function assertCount(subject: string, count: number, maxCount: number): void {
  if (count > maxCount) {
    throw new CapError(
      'invalid_cap',
      `The CAP message has ${count} ${subject}; the limit is ${maxCount}.`,
    )
  }
}

function matchCode<Code extends string>(codes: readonly Code[], text: string): Code | undefined {
  return codes.find((code) => code.toLowerCase() === text.toLowerCase())
}

function quoteText(text: string): string {
  return JSON.stringify(truncateAtWord(text, MAX_QUOTED_LENGTH))
}
