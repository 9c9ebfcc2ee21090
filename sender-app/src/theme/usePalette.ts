import { darkColors, lightColors, type Palette } from '@hallbeam/theme'
import { useColorScheme } from 'react-native'

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? darkColors : lightColors
}
