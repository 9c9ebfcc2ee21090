import { tvColors } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Ellipse } from 'react-native-svg'

/** The faint shapes in the top right corner. They overhang the screen, so drifting shows no edge. */
export function Ovals(): ReactElement {
  return (
    <View style={styles.corner} aria-hidden>
      <Svg width={530} height={370}>
        <Ellipse cx={390} cy={50} rx={380} ry={310} fill={tvColors.ovalOuter} />
        <Ellipse cx={470} cy={-5} rx={240} ry={205} fill={tvColors.ovalInner} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: -10, right: -10 },
})
