import { tvLayout } from '@hallbeam/theme'
import type { ReactElement, ReactNode } from 'react'
import { View, type ViewStyle } from 'react-native'
import type { TemplateEnvironment } from '../types'

const DRIFT_STEP_MS = 60_000
const DRIFT_STEP_COUNT = 24
const DRIFT_RADIUS = 4

export const SAFE_WIDTH = tvLayout.width - 2 * tvLayout.marginHorizontal

export function getSafeHeight(environment: TemplateEnvironment): number {
  return environment.height - 2 * tvLayout.marginVertical
}

interface SafeAreaProps {
  environment: TemplateEnvironment
  style?: ViewStyle
  children: ReactNode
}

/** The area inside the overscan margins. It moves about 1 dp a minute, against burn-in. */
export function SafeArea({ environment, style, children }: SafeAreaProps): ReactElement {
  const stepIndex = Math.floor(environment.now / DRIFT_STEP_MS) % DRIFT_STEP_COUNT
  const angle = (2 * Math.PI * stepIndex) / DRIFT_STEP_COUNT

  return (
    <View
      testID="template-safe-area"
      style={[
        {
          position: 'absolute',
          left: tvLayout.marginHorizontal + Math.round(DRIFT_RADIUS * Math.sin(angle)),
          top: tvLayout.marginVertical + Math.round(DRIFT_RADIUS * Math.cos(angle)),
          width: SAFE_WIDTH,
          height: getSafeHeight(environment),
        },
        style,
      ]}
    >
      {children}
    </View>
  )
}
