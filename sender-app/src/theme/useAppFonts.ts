import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import Feather from '@expo/vector-icons/Feather'
import { useFonts } from 'expo-font'

const FONTS = { Fraunces_400Regular, Inter_400Regular, Inter_600SemiBold, ...Feather.font }

/** True once loading is over. After a failure the system's fonts are used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONTS)
  return isLoaded || error !== null
}
