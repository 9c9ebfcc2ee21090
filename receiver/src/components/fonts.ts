import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold'
import Feather from '@expo/vector-icons/Feather'
import { fontFamilies } from '@hallbeam/theme'
import { useFonts } from 'expo-font'

const FONT_SOURCES = {
  [fontFamilies.headline]: Fraunces_400Regular,
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.medium]: Inter_500Medium,
  [fontFamilies.semibold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  [fontFamilies.extrabold]: Inter_800ExtraBold,
  ...Feather.font,
}

/** True once loading has finished. A failure counts, since system fonts beat a blank screen. */
export function useAreFontsSettled(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES)
  return isLoaded || error !== null
}
