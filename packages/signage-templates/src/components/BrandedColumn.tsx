import { spacing } from '@hallbeam/theme'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import type { TextBlock } from '../text/textFitting'
import type { TemplateEnvironment } from '../types'
import { BRAND_MARK_HEIGHT, BrandMark } from './BrandMark'
import { getSafeHeight } from './SafeArea'
import { TextStack, type TextAlignment } from './TextStack'

interface BrandedColumnProps {
  environment: TemplateEnvironment
  blocks: TextBlock[]
  width: number
  alignment?: TextAlignment
  /** Drawn directly below the text. */
  trailing?: { element: ReactNode; height: number }
}

/** A full-height column with the brand mark on top and the text near the vertical centre. */
export function BrandedColumn(props: BrandedColumnProps): ReactElement {
  const { environment, blocks, width, alignment, trailing } = props
  const reservedHeight = BRAND_MARK_HEIGHT + spacing.md + (trailing?.height ?? 0)

  return (
    <View style={{ width, height: '100%' }}>
      <BrandMark environment={environment} width={width} alignment={alignment} />
      <View style={{ flexGrow: 2, minHeight: spacing.xs }} />
      <TextStack
        blocks={blocks}
        width={width}
        maxHeight={getSafeHeight(environment) - reservedHeight}
        alignment={alignment}
      />
      {trailing?.element}
      <View style={{ flexGrow: 3 }} />
    </View>
  )
}
