import { tvColors, tvLayout } from '@hallbeam/theme'
import { useContext, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { Drift } from './Drift'
import { Ovals } from './Ovals'

interface ScreenMargins {
  paddingHorizontal: number
  paddingVertical: number
}

/** The overscan margins, widened where the device reports larger insets. */
export function useScreenMargins(): ScreenMargins {
  const { top = 0, right = 0, bottom = 0, left = 0 } = useContext(SafeAreaInsetsContext) ?? {}
  return {
    paddingHorizontal: Math.max(tvLayout.marginHorizontal, left, right),
    paddingVertical: Math.max(tvLayout.marginVertical, top, bottom),
  }
}

interface ScreenProps {
  hasOvals?: boolean
  style?: StyleProp<ViewStyle>
  testID?: string
  children: ReactNode
}

/** An opaque layer that fills its parent and keeps its children inside the margins. */
export function Screen({ hasOvals = true, style, testID, children }: ScreenProps): ReactElement {
  const margins = useScreenMargins()
  return (
    <View style={[StyleSheet.absoluteFill, styles.background]} testID={testID}>
      <Drift style={styles.fill}>
        {hasOvals && <Ovals />}
        <View style={[styles.fill, margins, style]}>{children}</View>
      </Drift>
    </View>
  )
}

const styles = StyleSheet.create({
  background: { overflow: 'hidden', backgroundColor: tvColors.background },
  fill: { flex: 1 },
})
