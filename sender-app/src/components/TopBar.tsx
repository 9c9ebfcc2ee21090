import { fontFamilies, logoGeometry, spacing } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { usePalette } from '../theme/usePalette'
import { AppText } from './AppText'
import { IconButton } from './Button'

export interface TopBarProps {
  /** Replaces the logo with a back button. */
  onBack?: () => void
  onOpenSettings?: () => void
}

export function TopBar({ onBack, onOpenSettings }: TopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      {onBack ? <IconButton icon="arrow-left" label="Back" onPress={onBack} /> : <Logo />}
      {onOpenSettings && <IconButton icon="settings" label="Settings" onPress={onOpenSettings} />}
    </View>
  )
}

function Logo(): ReactElement {
  const { accent } = usePalette()
  const { viewBox, outlinePath, beamPath, strokeWidth } = logoGeometry
  return (
    <View style={styles.logo}>
      <Svg width={26} height={26} viewBox={viewBox}>
        <Path
          d={outlinePath}
          fill="none"
          stroke={accent}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
        <Path d={beamPath} fill={accent} />
      </Svg>
      <AppText allowFontScaling={false} style={styles.wordmark}>
        Hallbeam
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  logo: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: spacing.sm },
  wordmark: { fontFamily: fontFamilies.headline, fontSize: 22, lineHeight: 28 },
})
