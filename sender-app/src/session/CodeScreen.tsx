import {
  AVAILABILITY_LABELS,
  type DisplayLookup,
  type DisplayTarget,
} from '@hallbeam/mirror-protocol/sender'
import { spacing } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../components/AppText'
import { Heading } from '../components/Heading'
import { Hint } from '../components/Hint'
import { Icon } from '../components/Icon'
import { Screen } from '../components/Screen'
import { formatServerAddress } from '../settings/appSettings'
import { CodeForm } from './CodeForm'

export interface CodeScreenProps {
  target: DisplayTarget
  availability?: DisplayLookup['availability']
  onSubmit(code: string): void
  onBack(): void
}

/** Names the server as well: a link or a QR code decides where the screen will be sent. */
export function CodeScreen({ target, availability, ...props }: CodeScreenProps): ReactElement {
  const label = availability && AVAILABILITY_LABELS[availability]
  return (
    <Screen
      onBack={props.onBack}
      heading={<Heading title="Enter the code" message="It’s at the bottom of the display." />}
    >
      <CodeForm onSubmit={props.onSubmit}>
        <View accessible style={styles.display}>
          <View style={styles.name}>
            <AppText variant="strong">{target.connectionName}</AppText>
            <AppText variant="caption" color="textSecondary">
              {formatServerAddress(target.serverUrl) || 'On this network'}
            </AppText>
          </View>
          {label && (
            <View style={styles.availability}>
              <Icon name={label.icon} color={label.tone} size={16} />
              <AppText variant="label" color={label.tone}>
                {label.text}
              </AppText>
            </View>
          )}
        </View>
      </CodeForm>
      <Hint icon="volume-x" text="Sound from this device isn’t shared." />
    </Screen>
  )
}

const styles = StyleSheet.create({
  display: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  name: { flexGrow: 1, maxWidth: '100%' },
  availability: { flexDirection: 'row', alignItems: 'center', gap: 6 },
})
