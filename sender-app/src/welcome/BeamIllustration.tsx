import { tvColors } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Path, Rect } from 'react-native-svg'
import { usePalette } from '../theme/usePalette'

/** A phone that casts its picture onto a display. */
export function BeamIllustration(): ReactElement {
  const { accent, surface } = usePalette()
  const outline = { stroke: accent, strokeWidth: 3, strokeLinecap: 'round' } as const
  return (
    <View aria-hidden>
      <Svg width="100%" height={124} viewBox="0 0 260 124">
        <Path d="M48 62 104 6v96l-56 14z" fill={tvColors.accent} opacity={0.5} />
        <Rect x={96} y={4} width={158} height={100} rx={12} fill={tvColors.surface} {...outline} />
        <Circle cx={218} cy={34} r={11} fill={tvColors.accent} />
        <Path d="m112 90 38-48 27 33 15-17 28 32z" fill={tvColors.success} />
        <Path d="M152 117h46" {...outline} />
        <Rect x={12} y={50} width={42} height={70} rx={9} fill={surface} {...outline} />
        <Circle cx={42} cy={76} r={3.5} fill={tvColors.accent} />
        <Path d="m19 95 11-14 7 9 4-4 7 9z" fill={tvColors.success} />
        <Path d="M28 112h10" {...outline} />
      </Svg>
    </View>
  )
}
