import { radii, tvColors } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, type IconName } from './Icon'

interface IconBadgeProps {
  name: IconName
  size?: number
  color?: string
}

export function IconBadge({
  name,
  size = 48,
  color = tvColors.accent,
}: IconBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Icon name={name} size={size * 0.45} color={color} />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tvColors.surfaceRaised,
  },
})
