import { getSeverityRank } from '../alerts/alertSeverity.js'
import { MAX_HEADLINE_LENGTH, type AlertSeverity } from '../alerts/displayAlertSchemas.js'
import type { CapInfo, CapMessage } from './capTypes.js'
import { truncateAtWord } from './plainText.js'

const FALLBACK_HEADLINE = 'Emergency alert'
// Bounds what is broadcast to every display.
const MAX_AREAS_LENGTH = 20_000

export interface CapAlertContent {
  severity: AlertSeverity
  headline: string
  instruction: string
  description: string
  areas: string[]
  startsAt: number
  expiresAt: number | null
}

export type CapInterpretation =
  { kind: 'alert'; content: CapAlertContent } | { kind: 'cancellation' | 'ignored'; reason: string }

/** Decides what one message means at `now` for an organization that reads `language`. */
export function interpretCapMessage(
  message: CapMessage,
  language: string,
  now: number,
): CapInterpretation {
  const { status, messageType, infos } = message
  if (status !== 'Actual' && status !== 'Exercise') {
    return { kind: 'ignored', reason: `Messages with the status ${status} are never shown.` }
  }
  if (messageType === 'Ack' || messageType === 'Error') {
    return { kind: 'ignored', reason: `Messages of the type ${messageType} are never shown.` }
  }
  if (messageType === 'Cancel') return { kind: 'cancellation', reason: 'It is a Cancel message.' }

  const selectedInfos = selectLanguage(
    infos.filter((info) => !info.isEventOver && (info.expiresAt ?? Infinity) > now),
    language,
  )
  const [primaryInfo] = selectedInfos.toSorted(
    (first, second) => getSeverityRank(second.severity) - getSeverityRank(first.severity),
  )
  if (!primaryInfo) return { kind: 'cancellation', reason: describeInactiveInfos(infos) }

  return {
    kind: 'alert',
    content: {
      ...composeTexts(primaryInfo),
      severity: primaryInfo.severity,
      areas: mergeAreas(selectedInfos),
      // The earliest start, so that a later, more severe info cannot delay one that applies now.
      startsAt: Math.min(...selectedInfos.map((info) => getStartTime(info, message.sentAt, now))),
      expiresAt: getExpiryTime(primaryInfo, selectedInfos),
    },
  }
}

function selectLanguage(infos: CapInfo[], language: string): CapInfo[] {
  const filterByLanguage = (tag: string): CapInfo[] =>
    infos.filter((info) => getPrimarySubtag(info.language) === getPrimarySubtag(tag))
  const preferredInfos = filterByLanguage(language)
  return preferredInfos.length > 0 ? preferredInfos : filterByLanguage(infos[0]?.language ?? '')
}

function getPrimarySubtag(languageTag: string): string {
  return languageTag.toLowerCase().replace(/[-_].*/s, '')
}

/** An effective time up to `sentAt` means "at once", even when the provider's clock is ahead. */
function getStartTime({ effectiveAt, expiresAt }: CapInfo, sentAt: number, now: number): number {
  const isScheduled =
    effectiveAt !== null && effectiveAt > sentAt && effectiveAt < (expiresAt ?? Infinity)
  return isScheduled ? Math.max(effectiveAt, now) : now
}

/** The areas are merged, so the alert lasts while any equally severe info does. */
function getExpiryTime({ severity, expiresAt }: CapInfo, infos: CapInfo[]): number | null {
  if (expiresAt === null) return null
  const peers = infos.filter((info) => info.severity === severity)
  return Math.max(...peers.map((info) => info.expiresAt ?? expiresAt))
}

function composeTexts(info: CapInfo): Pick<CapInfo, 'headline' | 'instruction' | 'description'> {
  const fullHeadline = info.headline || info.event || FALLBACK_HEADLINE
  const headline = truncateAtWord(fullHeadline, MAX_HEADLINE_LENGTH)
  const isHeadlineKept = headline === fullHeadline || info.description.includes(fullHeadline)
  return {
    headline,
    instruction: info.instruction,
    description: isHeadlineKept
      ? info.description
      : `${fullHeadline}\n\n${info.description}`.trim(),
  }
}

function mergeAreas(infos: CapInfo[]): string[] {
  const areas = [...new Set(infos.flatMap((info) => info.areas))]
  let totalLength = 0
  const keptAreas = areas
    .map((area) => truncateAtWord(area, MAX_AREAS_LENGTH))
    .filter((area) => (totalLength += area.length) <= MAX_AREAS_LENGTH)
  const omittedCount = areas.length - keptAreas.length
  return omittedCount > 0 ? [...keptAreas, `and ${omittedCount} more`] : keptAreas
}

function describeInactiveInfos(infos: CapInfo[]): string {
  if (infos.length === 0) return 'It has no <info> block.'
  return infos.some((info) => info.isEventOver)
    ? 'It says that the event is over (AllClear or Past).'
    : 'It had already expired.'
}
