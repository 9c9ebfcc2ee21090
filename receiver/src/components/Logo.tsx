import { fontFamilies, logoGeometry, tvColors } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

export function Logo({ size = 26 }: { size?: number }): ReactElement {
  return (
    <View style={[styles.logo, { gap: size * 0.38 }]}>
      <Svg width={size} height={size} viewBox={logoGeometry.viewBox}>
        <Path
          d={logoGeometry.outlinePath}
          fill="none"
          stroke={tvColors.accent}
          strokeWidth={logoGeometry.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d={logoGeometry.beamPath} fill={tvColors.accent} />
      </Svg>
      <Text style={[styles.wordmark, { fontSize: size * 0.82, lineHeight: size * 1.2 }]}>
        Hallbeam
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center' },
  wordmark: { fontFamily: fontFamilies.headline, color: tvColors.text },
})
