import { fontFamilies, type Palette } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import { usePalette } from '../theme/usePalette'

/** Body text scales without limit; text that is already large would only break inside words. */
const LARGE_TEXT_MAX_SCALE = 1.5

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles
  color?: keyof Palette
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette()
  const isLarge = variant === 'title' || variant === 'figure'
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? LARGE_TEXT_MAX_SCALE : undefined}
      style={[textStyles[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  )
}

const textStyles = StyleSheet.create({
  title: { fontFamily: fontFamilies.headline, fontSize: 32, lineHeight: 39, letterSpacing: -0.3 },
  figure: {
    fontFamily: fontFamilies.semibold,
    fontSize: 22,
    lineHeight: 30,
    fontVariant: ['tabular-nums'],
  },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
})
