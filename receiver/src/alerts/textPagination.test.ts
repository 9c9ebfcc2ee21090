import fc from 'fast-check'
import { paginateBlocks, type MeasuredBlock } from './textPagination'

const GAP = 8

function createBlock(lineCount: number, isProminent = false): MeasuredBlock {
  const lineHeight = isProminent ? 40 : 30
  return { height: lineCount * lineHeight, lineHeight, gap: GAP, isProminent }
}

test('text that fits takes one page', () => {
  expect(paginateBlocks([createBlock(2, true), createBlock(1)], 200)).toEqual([
    { 0: { offset: 0, height: 80 }, 1: { offset: 0, height: 30 } },
  ])
})

test('a short instruction stays on every page', () => {
  expect(paginateBlocks([createBlock(1, true), createBlock(7)], 200)).toEqual([
    { 0: { offset: 0, height: 40 }, 1: { offset: 0, height: 150 } },
    { 0: { offset: 0, height: 40 }, 1: { offset: 150, height: 60 } },
  ])
})

test('a long instruction is paged before the description', () => {
  expect(paginateBlocks([createBlock(6, true), createBlock(1)], 200)).toEqual([
    { 0: { offset: 0, height: 200 } },
    { 0: { offset: 200, height: 40 }, 1: { offset: 0, height: 30 } },
  ])
})

test('every line appears whole on some page, and no page overflows', () => {
  const lineCounts = fc.array(fc.integer({ min: 1, max: 30 }), { maxLength: 3 })
  const property = fc.property(
    lineCounts,
    lineCounts,
    fc.integer({ min: 40, max: 300 }),
    (instructionLineCounts, descriptionLineCounts, pageHeight) => {
      const blocks = [
        ...instructionLineCounts.map((lineCount) => createBlock(lineCount, true)),
        ...descriptionLineCounts.map((lineCount) => createBlock(lineCount)),
      ]

      const pages = paginateBlocks(blocks, pageHeight)

      for (const page of pages) {
        const usedHeight = Object.values(page).reduce(
          (sum, slice) => sum + slice.height + GAP,
          -GAP,
        )
        expect(usedHeight).toBeLessThanOrEqual(pageHeight)
      }
      blocks.forEach((block, blockIndex) => {
        const slices = new Set(pages.flatMap((page) => page[blockIndex] ?? []))
        let shownHeight = 0
        for (const slice of slices) {
          expect([slice.offset, slice.height % block.lineHeight]).toEqual([shownHeight, 0])
          shownHeight += slice.height
        }
        expect(shownHeight).toBe(block.height)
      })
    },
  )

  fc.assert(property, { seed: 5, numRuns: 200 })
})
