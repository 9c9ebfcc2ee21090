import type { ReactElement } from 'react'
import { Text, View } from 'react-native'
import { getDirectionStyle } from '../text/textDirection'
import {
  findTextScale,
  getDisplayedText,
  getFontSize,
  getLineHeight,
  listVisibleBlocks,
  TEXT_ROLES,
  type TextBlock,
} from '../text/textFitting'

export type TextAlignment = 'center' | 'right'

type TextStackProps = {
  blocks: TextBlock[]
  width: number
  /** Without it, each block is aligned by its script's direction. */
  alignment?: TextAlignment
} & ({ maxHeight: number } | { scale: number })

/** Draws the non-empty `blocks` at a given `scale`, or at the largest that fits `maxHeight`. */
export function TextStack({ blocks, width, alignment, ...sizing }: TextStackProps): ReactElement {
  const scale =
    'scale' in sizing ? sizing.scale : findTextScale([{ blocks, width, height: sizing.maxHeight }])

  return (
    <View style={{ width }}>
      {listVisibleBlocks(blocks).map((block, index) => {
        const { fontFamily, letterSpacing } = TEXT_ROLES[block.role]
        const fontSize = getFontSize(block, scale, width)
        return (
          <Text
            key={index}
            allowFontScaling={false}
            textBreakStrategy="simple"
            style={[
              getDirectionStyle(block.text),
              alignment && { textAlign: alignment },
              block.role === 'figure' && { fontVariant: ['tabular-nums'] },
              {
                fontFamily,
                fontSize,
                lineHeight: getLineHeight(block, fontSize),
                letterSpacing: letterSpacing * fontSize,
                color: block.color,
                marginTop: index === 0 ? 0 : block.gap,
              },
            ]}
          >
            {getDisplayedText(block)}
          </Text>
        )
      })}
    </View>
  )
}
