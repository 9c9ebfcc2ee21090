import { getDirectionStyle } from '@hallbeam/signage-templates'
import { alertColors, fontFamilies, spacing } from '@hallbeam/theme'
import { useState, type ReactElement, type ReactNode } from 'react'
import { PixelRatio, StyleSheet, Text, View } from 'react-native'
import type { AlertTextBlock } from './alertText'
import { paginateBlocks } from './textPagination'

const BLOCK_GAP = spacing.xs
/** Android rounds a line height up to whole pixels, so it is set just below one. */
const SUBPIXEL_MARGIN = 0.01
const TEXT_STYLES = {
  prominent: {
    fontSize: 27,
    lineHeight: 38,
    color: alertColors.text,
    fontFamily: fontFamilies.medium,
  },
  regular: {
    fontSize: 21,
    lineHeight: 30,
    color: alertColors.textSecondary,
    fontFamily: fontFamilies.regular,
  },
}

function getBlockStyle(
  block: AlertTextBlock,
): typeof TEXT_STYLES.regular | typeof TEXT_STYLES.prominent {
  const style = block.isProminent ? TEXT_STYLES.prominent : TEXT_STYLES.regular
  const pixelCount = PixelRatio.getPixelSizeForLayoutSize(style.lineHeight)
  return { ...style, lineHeight: (pixelCount - SUBPIXEL_MARGIN) / PixelRatio.get() }
}

interface PagedTextProps {
  blocks: AlertTextBlock[]
  /** The page shown is this index modulo the number of pages. */
  turnIndex: number
  renderFooter(pageIndex: number, pageCount: number): ReactNode
}

/** Fills the remaining height with one page of `blocks`. Each block is laid out whole and clipped. */
export function PagedText({ blocks, turnIndex, renderFooter }: PagedTextProps): ReactElement {
  const [pageHeight, setPageHeight] = useState<number | null>(null)
  const [blockHeights, setBlockHeights] = useState<Record<number, number>>({})
  const isMeasured = pageHeight !== null && blocks.every((_block, index) => index in blockHeights)
  const measuredBlocks = blocks.map((block, index) => ({
    height: blockHeights[index] ?? 0,
    lineHeight: getBlockStyle(block).lineHeight,
    gap: BLOCK_GAP,
    isProminent: block.isProminent,
  }))
  const pages = isMeasured ? paginateBlocks(measuredBlocks, pageHeight) : [{}]
  const pageIndex = turnIndex % pages.length

  return (
    <>
      <View
        style={styles.page}
        testID="alert-page"
        onLayout={(event) => setPageHeight(event.nativeEvent.layout.height)}
      >
        {blocks.map((block, index) => {
          const slice = pages[pageIndex]?.[index]
          return (
            <View
              key={index}
              style={[styles.slice, slice && { height: slice.height, marginBottom: BLOCK_GAP }]}
            >
              <Text
                allowFontScaling={false}
                style={[
                  styles.block,
                  getBlockStyle(block),
                  getDirectionStyle(block.text),
                  { top: -(slice?.offset ?? 0) },
                ]}
                onLayout={({ nativeEvent: { layout } }) =>
                  setBlockHeights((heights) =>
                    heights[index] === layout.height
                      ? heights
                      : { ...heights, [index]: layout.height },
                  )
                }
              >
                {block.text}
              </Text>
            </View>
          )
        })}
      </View>
      {renderFooter(pageIndex, pages.length)}
    </>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, marginVertical: spacing.sm },
  slice: { height: 0, overflow: 'hidden' },
  // Absolute, so that the height of the slice does not limit the measured height.
  block: { position: 'absolute', left: 0, right: 0 },
})
