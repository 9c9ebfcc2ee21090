import { tvColors } from '@hallbeam/theme'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

const SCRIM_ALPHA_HEX = 'D9'

/** Dims the whole screen and centres a dialog on it. */
export function Scrim({ children }: { children: ReactNode }): ReactElement {
  return <View style={[StyleSheet.absoluteFill, styles.scrim]}>{children}</View>
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tvColors.footer + SCRIM_ALPHA_HEX,
  },
})
