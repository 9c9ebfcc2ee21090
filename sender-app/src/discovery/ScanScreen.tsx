import { radii, tvColors } from '@hallbeam/theme'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { Button } from '../components/Button'
import { Heading } from '../components/Heading'
import { Screen } from '../components/Screen'

const VIEWFINDER_HEIGHT_FRACTION = 0.5
const CORNER_MARKS_PATH =
  'M20 32v-8a4 4 0 0 1 4-4h8M68 20h8a4 4 0 0 1 4 4v8M80 68v8a4 4 0 0 1-4 4h-8M32 80h-8a4 4 0 0 1-4-4v-8'

const VIEWFINDER_WORDING = {
  scanning: {
    title: 'Scan the QR code',
    message: 'Can’t see one? Press OK on the remote.',
  },
  foreign: {
    title: 'That’s another QR code',
    message: 'Press OK on the display’s remote, and scan the one that appears.',
  },
}

export type ScanStatus = keyof typeof VIEWFINDER_WORDING | 'denied' | 'failed'

export interface ScanScreenProps {
  status: ScanStatus
  camera: ReactNode
  onTypeName(): void
  onOpenSystemSettings(): void
  onBack(): void
}

export function ScanScreen(props: ScanScreenProps): ReactElement {
  const { status, onBack } = props
  const maxHeight = useWindowDimensions().height * VIEWFINDER_HEIGHT_FRACTION
  const typeNameButton = (
    <Button variant="secondary" icon="type" label="Type its name" onPress={props.onTypeName} />
  )

  if (status === 'denied') {
    const message = 'To scan a display’s QR code, allow Hallbeam to use the camera in Settings.'
    return (
      <Screen
        onBack={onBack}
        heading={
          <Heading icon="lock" tone="warning" title="Camera access is off" message={message} />
        }
        actions={
          <>
            <Button label="Open Settings" onPress={props.onOpenSystemSettings} />
            {typeNameButton}
          </>
        }
      />
    )
  }
  if (status === 'failed') {
    const message = 'Another app may be using it. You can type the display’s name instead.'
    return (
      <Screen
        onBack={onBack}
        heading={
          <Heading
            icon="alert-circle"
            tone="error"
            title="The camera didn’t start"
            message={message}
          />
        }
        actions={typeNameButton}
      />
    )
  }
  return (
    <Screen
      onBack={onBack}
      heading={<Heading {...VIEWFINDER_WORDING[status]} />}
      actions={typeNameButton}
    >
      <View accessible aria-label="Camera viewfinder" style={[styles.viewfinder, { maxHeight }]}>
        {props.camera}
        <Svg style={styles.marks} viewBox="0 0 100 100">
          <Path
            d={CORNER_MARKS_PATH}
            fill="none"
            stroke={tvColors.accent}
            strokeWidth={1.2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  viewfinder: {
    height: 350,
    borderRadius: radii.cardLarge,
    backgroundColor: tvColors.footer,
    overflow: 'hidden',
  },
  marks: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
})
