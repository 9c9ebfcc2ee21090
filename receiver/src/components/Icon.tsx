import Feather from '@expo/vector-icons/Feather'
import { tvColors } from '@hallbeam/theme'
import type { ReactElement } from 'react'

export type IconName = keyof typeof Feather.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: string
}

export function Icon({ name, size = 18, color = tvColors.text }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={color} aria-hidden />
}
