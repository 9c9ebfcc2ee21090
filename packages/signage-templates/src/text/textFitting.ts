import { fontFamilies } from '@hallbeam/theme'
import { countLines, estimateSegmentWidths, type SegmentWidths } from './textMetrics'

const SMALLEST_FONT_SIZE = 12
const SCALE_STEP_COUNT = 20
/** Further line breaks become spaces, so that a text of mostly line breaks still fits. */
const MAX_PARAGRAPH_COUNT = 7

/** `lineHeight` and `letterSpacing` are in em. `extraWidth` is what the weight adds to a letter. */
export const TEXT_ROLES = {
  headline: {
    fontFamily: fontFamilies.headline,
    lineHeight: 1.16,
    letterSpacing: -0.01,
    extraWidth: 0,
  },
  figure: {
    fontFamily: fontFamilies.headline,
    lineHeight: 1.1,
    letterSpacing: 0,
    extraWidth: 0.06,
  },
  body: { fontFamily: fontFamilies.regular, lineHeight: 1.36, letterSpacing: 0, extraWidth: 0 },
  detail: { fontFamily: fontFamilies.regular, lineHeight: 1.25, letterSpacing: 0, extraWidth: 0 },
  label: {
    fontFamily: fontFamilies.semibold,
    lineHeight: 1.25,
    letterSpacing: 0,
    extraWidth: 0.02,
  },
  eyebrow: {
    fontFamily: fontFamilies.semibold,
    lineHeight: 1.3,
    letterSpacing: 0.11,
    extraWidth: 0.01,
  },
}

export interface TextBlock {
  text: string
  role: keyof typeof TEXT_ROLES
  /** The font sizes at scale 0 and at scale 1. */
  sizeRange: [number, number]
  color?: string
  /** The space above the block, unless it is the first one with text. */
  gap?: number
}

/** Blocks stacked vertically in a box. */
export interface TextBox {
  blocks: TextBlock[]
  width: number
  height: number
}

export function listVisibleBlocks(blocks: TextBlock[]): TextBlock[] {
  return blocks.filter((block) => block.text.trim() !== '')
}

export function getDisplayedText({ text, role }: TextBlock): string {
  const paragraphs = text.trim().split(/\s*\n\s*/)
  const breakCount = role === 'body' ? MAX_PARAGRAPH_COUNT - 1 : 0
  const lines = [...paragraphs.slice(0, breakCount), paragraphs.slice(breakCount).join(' ')]
  const displayedText = lines.join('\n').trim()
  return role === 'eyebrow' ? displayedText.toUpperCase() : displayedText
}

function measureBlock(block: TextBlock): SegmentWidths {
  const { letterSpacing, extraWidth } = TEXT_ROLES[block.role]
  return estimateSegmentWidths(getDisplayedText(block), letterSpacing + extraWidth)
}

/** The size of `block` at `scale`, reduced within its range so that no word breaks in `width`. */
export function getFontSize(
  block: TextBlock,
  scale: number,
  width: number,
  segmentWidths = measureBlock(block),
): number {
  const [minimumSize, maximumSize] = block.sizeRange
  const scaledSize =
    scale >= 0 ? minimumSize + (maximumSize - minimumSize) * scale : minimumSize * (1 + scale / 2)
  const unbrokenSize = Math.max(minimumSize, width / Math.max(...segmentWidths.flat()))
  return Math.max(SMALLEST_FONT_SIZE, Math.floor(Math.min(scaledSize, unbrokenSize)))
}

export function getLineHeight(block: TextBlock, fontSize: number): number {
  return Math.round(fontSize * TEXT_ROLES[block.role].lineHeight)
}

function createFitTest({ blocks, width, height }: TextBox): (scale: number) => boolean {
  const measuredBlocks = listVisibleBlocks(blocks).map((block) => ({
    block,
    segmentWidths: measureBlock(block),
  }))
  return (scale) =>
    measuredBlocks.reduce((totalHeight, { block, segmentWidths }, index) => {
      const fontSize = getFontSize(block, scale, width, segmentWidths)
      const lineCount = countLines(segmentWidths, width / fontSize)
      const gap = index === 0 ? 0 : (block.gap ?? 0)
      return totalHeight + gap + lineCount * getLineHeight(block, fontSize)
    }, 0) <= height
}

/**
 * Returns the largest scale, from 1 down to -1, at which every box holds its text. A negative scale
 * goes below the blocks' size ranges, which is better than cutting text off.
 */
export function findTextScale(boxes: TextBox[]): number {
  const fitTests = boxes.map(createFitTest)
  for (let step = SCALE_STEP_COUNT; step > -SCALE_STEP_COUNT; step -= 1) {
    const scale = step / SCALE_STEP_COUNT
    if (fitTests.every((fitsAtScale) => fitsAtScale(scale))) return scale
  }
  return -1
}
