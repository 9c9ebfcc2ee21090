import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

interface CircleProps {
  centerX: number
  centerY: number
  radius: number
  color: string
  /** Clipped to the circle. */
  children?: ReactNode
}

/** A decorative shape, usually much larger than the canvas so that only an arc shows. */
export function Circle({ centerX, centerY, radius, color, children }: CircleProps): ReactElement {
  return (
    <View
      style={{
        position: 'absolute',
        left: centerX - radius,
        top: centerY - radius,
        width: radius * 2,
        height: radius * 2,
        borderRadius: radius,
        backgroundColor: color,
        overflow: 'hidden',
      }}
    >
      {children}
    </View>
  )
}
