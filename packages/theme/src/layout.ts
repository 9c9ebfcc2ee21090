export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const

export const radii = { control: 10, card: 16, cardLarge: 20, pill: 999 } as const

/** The TV's layout size and overscan margins, in dp. It is scaled to the panel. */
export const tvLayout = {
  width: 960,
  height: 540,
  marginHorizontal: 48,
  marginVertical: 27,
  footerHeight: 92,
} as const

/** React Native font families. Each weight is its own family, as Android requires. */
export const fontFamilies = {
  headline: 'Fraunces_400Regular',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const
