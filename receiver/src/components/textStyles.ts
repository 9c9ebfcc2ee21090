import { fontFamilies, tvColors } from '@hallbeam/theme'
import { StyleSheet, type TextStyle } from 'react-native'

function createTextStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight, color: tvColors.text }
}

/** What the whole room must read uses `body` or larger. */
export const textStyles = StyleSheet.create({
  headline: { ...createTextStyle(fontFamilies.headline, 46, 56), letterSpacing: -0.5 },
  title: createTextStyle(fontFamilies.headline, 32, 40),
  subtitle: createTextStyle(fontFamilies.headline, 24, 30),
  body: { ...createTextStyle(fontFamilies.regular, 20, 28), color: tvColors.textSecondary },
  bodyStrong: createTextStyle(fontFamilies.medium, 20, 28),
  control: createTextStyle(fontFamilies.semibold, 16, 22),
  caption: { ...createTextStyle(fontFamilies.regular, 15, 21), color: tvColors.textSecondary },
  label: {
    ...createTextStyle(fontFamilies.semibold, 12, 16),
    color: tvColors.textSecondary,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  code: {
    ...createTextStyle(fontFamilies.bold, 42, 50),
    color: tvColors.accent,
    letterSpacing: 5,
    fontVariant: ['tabular-nums'],
  },
  tabular: { fontVariant: ['tabular-nums'] },
})
