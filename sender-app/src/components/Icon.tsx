import Feather from '@expo/vector-icons/Feather'
import type { Palette } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { NoticeTone } from '@hallbeam/mirror-protocol/sender'
import { usePalette } from '../theme/usePalette'

export type IconName = keyof typeof Feather.glyphMap

interface IconProps {
  name: IconName
  color: keyof Palette
  size?: number
}

/** Decorative: the text beside an icon, or its control's label, says what it means. */
export function Icon({ name, color, size = 20 }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={usePalette()[color]} aria-hidden />
}

interface IconBadgeProps {
  name: IconName
  tone?: NoticeTone
  diameter?: number
}

export function IconBadge({ name, tone = 'accent', diameter = 44 }: IconBadgeProps): ReactElement {
  const backgroundColor = usePalette()[`${tone}Surface`]
  const shape = { width: diameter, height: diameter, borderRadius: diameter / 2 }
  return (
    <View style={[styles.badge, shape, { backgroundColor }]}>
      <Icon name={name} color={tone} size={Math.round(diameter * 0.44)} />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
})
