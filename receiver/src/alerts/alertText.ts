import {
  findTextScale,
  formatInTimeZone,
  getFontSize,
  isRightToLeft,
  type TextBlock,
} from '@hallbeam/signage-templates'
import { tvLayout } from '@hallbeam/theme'
import type { Alert } from './alertRules'

const TEXT_WIDTH = tvLayout.width - 2 * tvLayout.marginHorizontal
/** From this many characters below it, the headline gives height to the other text. */
const LONG_TEXT_LENGTH = 160
const HEADLINE_LIMITS = {
  alone: { height: 260, maximumSize: 64 },
  aboveShortText: { height: 140, maximumSize: 54 },
  aboveLongText: { height: 90, maximumSize: 42 },
}
const MINIMUM_HEADLINE_SIZE = 30
/** Longer lists of areas do not fit the footer, and are paged with the text. */
const MAX_FOOTER_AREAS_LENGTH = 28

export interface AlertTextBlock {
  text: string
  /** Set larger: the instruction, or a short description that stands alone. */
  isProminent: boolean
}

/** Splits `text` wherever its paragraphs change direction, since a run has one alignment. */
function splitByDirection(text: string): string[] {
  const runs: string[][] = []
  for (const paragraph of text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)) {
    const lastRun = runs[runs.length - 1]
    if (lastRun?.[0] && isRightToLeft(lastRun[0]) === isRightToLeft(paragraph))
      lastRun.push(paragraph)
    else runs.push([paragraph])
  }
  return runs.map((paragraphs) => paragraphs.join('\n'))
}

function doAreasFitFooter(alert: Alert): boolean {
  const text = alert.areas.join(', ')
  const wideCharacterCount = text.match(/[\u2e80-\uffef]/g)?.length ?? 0
  return text.length + wideCharacterCount <= MAX_FOOTER_AREAS_LENGTH
}

/** The text below the headline: the instruction, the description, and any long list of areas. */
export function listTextBlocks(alert: Alert): AlertTextBlock[] {
  const description = alert.description.trim() === alert.headline.trim() ? '' : alert.description
  const areas = doAreasFitFooter(alert) ? [] : [`Areas: ${alert.areas.join('; ')}`]
  const isDescriptionProminent =
    alert.instruction.trim() === '' && description.length < LONG_TEXT_LENGTH
  return [
    ...splitByDirection(alert.instruction).map((text) => ({ text, isProminent: true })),
    ...splitByDirection(description).map((text) => ({ text, isProminent: isDescriptionProminent })),
    ...areas.map((text) => ({ text, isProminent: false })),
  ]
}

export function getHeadlineFontSize(headline: string, blocks: AlertTextBlock[]): number {
  const textLength = blocks.reduce((sum, block) => sum + block.text.length, 0)
  const limitsAboveText =
    textLength < LONG_TEXT_LENGTH ? HEADLINE_LIMITS.aboveShortText : HEADLINE_LIMITS.aboveLongText
  const { height, maximumSize } = textLength === 0 ? HEADLINE_LIMITS.alone : limitsAboveText
  const block: TextBlock = {
    text: headline,
    role: 'label',
    sizeRange: [MINIMUM_HEADLINE_SIZE, maximumSize],
  }
  const scale = findTextScale([{ blocks: [block], width: TEXT_WIDTH, height }])
  return getFontSize(block, Math.max(0, scale), TEXT_WIDTH)
}

/** The time of day, after the date if that is not today's. */
export function formatAlertTime(isoTime: string, nowMs: number, timeZone: string | null): string {
  const timeMs = Date.parse(isoTime)
  const date = formatInTimeZone(timeMs, 'shortDate', timeZone)
  const time = formatInTimeZone(timeMs, 'time', timeZone)
  return date === formatInTimeZone(nowMs, 'shortDate', timeZone) ? time : `${date}, ${time}`
}
