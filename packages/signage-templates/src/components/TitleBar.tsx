import { spacing } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { TextBlock } from '../text/textFitting'
import type { TemplateEnvironment } from '../types'
import { BrandMark } from './BrandMark'
import { SAFE_WIDTH } from './SafeArea'
import { TextStack } from './TextStack'

const BRAND_WIDTH = 190

interface TitleBarProps {
  environment: TemplateEnvironment
  blocks: TextBlock[]
  height: number
}

/** A full-width heading, with the brand mark in the top right corner. */
export function TitleBar({ environment, blocks, height }: TitleBarProps): ReactElement {
  return (
    <View style={[styles.bar, { height }]}>
      <View style={styles.heading}>
        <TextStack
          blocks={blocks}
          width={SAFE_WIDTH - BRAND_WIDTH - spacing.lg}
          maxHeight={height}
        />
      </View>
      <BrandMark environment={environment} width={BRAND_WIDTH} alignment="right" />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-between' },
  heading: { justifyContent: 'center' },
})
