import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'

export const DRIFT_STEP_INTERVAL_MS = 60_000
const DRIFT_RADIUS_DP = 5
const STEPS_PER_ORBIT = 31

interface DriftProps {
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Moves static content about one dp a minute along a figure of eight, against burn-in. */
export function Drift({ style, children }: DriftProps): ReactElement {
  const [stepIndex, setStepIndex] = useState(0)
  useEffect(() => {
    const timerId = setInterval(() => setStepIndex((index) => index + 1), DRIFT_STEP_INTERVAL_MS)
    return () => clearInterval(timerId)
  }, [])
  const angle = (2 * Math.PI * stepIndex) / STEPS_PER_ORBIT
  const transform = [
    { translateX: Math.round(DRIFT_RADIUS_DP * Math.sin(angle)) },
    { translateY: Math.round((DRIFT_RADIUS_DP / 2) * Math.sin(2 * angle)) },
  ]
  return <View style={[style, { transform }]}>{children}</View>
}
