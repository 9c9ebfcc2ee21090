/** Prominent text stays on every page if it leaves room for this many lines of other text. */
const MIN_LINE_COUNT_BELOW_PINNED_TEXT = 3

/** A run of text as the platform laid it out, in lines of equal height. */
export interface MeasuredBlock {
  height: number
  lineHeight: number
  /** The space below the block. */
  gap: number
  isProminent: boolean
}

/** The part of a block that a page shows, cut between lines. */
export interface BlockSlice {
  offset: number
  height: number
}

/** A slice for each block that appears on the page, by block index. */
export type TextPage = Record<number, BlockSlice>

function countPinnedBlocks(blocks: MeasuredBlock[], pageHeight: number): number {
  const prominentBlocks = blocks.filter((block) => block.isProminent)
  const followingBlock = blocks[prominentBlocks.length]
  if (!followingBlock) return 0
  const pinnedHeight = prominentBlocks.reduce((sum, block) => sum + block.height + block.gap, 0)
  const requiredHeight = pinnedHeight + MIN_LINE_COUNT_BELOW_PINNED_TEXT * followingBlock.lineHeight
  return requiredHeight <= pageHeight ? prominentBlocks.length : 0
}

/**
 * Splits `blocks`, prominent ones first, into pages of whole lines. It works on measured heights and
 * not on strings, so the platform's own line breaking serves every script and direction.
 */
export function paginateBlocks(blocks: MeasuredBlock[], pageHeight: number): TextPage[] {
  const pinnedBlockCount = countPinnedBlocks(blocks, pageHeight)
  const pinnedPage: TextPage = {}
  let page: TextPage = {}
  const pages = [page]
  let pinnedHeight = 0
  let usedHeight = 0

  blocks.forEach((block, blockIndex) => {
    const lineCount = Math.max(1, Math.round(block.height / block.lineHeight))
    const lineHeight = block.height / lineCount
    for (let lineIndex = 0; lineIndex < lineCount; lineIndex += 1) {
      if (usedHeight > pinnedHeight && usedHeight + lineHeight > pageHeight) {
        page = { ...pinnedPage }
        pages.push(page)
        usedHeight = pinnedHeight
      }
      const slice = (page[blockIndex] ??= { offset: lineIndex * lineHeight, height: 0 })
      slice.height += lineHeight
      usedHeight += lineHeight
    }
    usedHeight += block.gap
    if (blockIndex < pinnedBlockCount) {
      Object.assign(pinnedPage, page)
      pinnedHeight = usedHeight
    }
  })
  return pages
}
