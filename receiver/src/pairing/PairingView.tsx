import { spacing, tvColors } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { Button } from '../components/Button'
import { ButtonRow } from '../components/ButtonRow'
import { FocusGroup } from '../components/focus'
import { Header } from '../components/Header'
import type { IconName } from '../components/Icon'
import { IconCaption } from '../components/IconCaption'
import { ProblemView } from '../components/ProblemView'
import { Screen } from '../components/Screen'
import { StatusDot } from '../components/StatusDot'
import { textStyles } from '../components/textStyles'
import type { FailureCause } from './failureCause'
import { PairingCodeView } from './PairingCodeView'
import { formatServerAddress } from './serverAddress'

const FAILURE_EXPLANATIONS: Record<FailureCause, { icon: IconName; advice: string }> = {
  no_network: {
    icon: 'wifi-off',
    advice: "This display has no network. Plug in a cable, or join Wi-Fi in the TV's settings.",
  },
  dns: {
    icon: 'search',
    advice: "The server's name was not found. Check its spelling, and this network's DNS.",
  },
  certificate: {
    icon: 'shield-off',
    advice:
      "The server's certificate is not trusted. Check the certificate, and exempt this address from any web filter that inspects HTTPS.",
  },
  clock: {
    icon: 'clock',
    advice:
      "The server's certificate is not valid on this display's date. Set the date and time in the TV's settings. If they are right, renew the certificate.",
  },
  interception: {
    icon: 'filter',
    advice:
      'Something other than Hallbeam answered. Check the server address, and whether this network has a sign-in page or a web filter.',
  },
  server: {
    icon: 'server',
    advice: 'The server is busy or restarting. The code appears as soon as it is back.',
  },
  unknown: {
    icon: 'cloud-off',
    advice: 'The server did not answer. Check its address, and that this network can reach it.',
  },
}

export interface PairingViewProps {
  serverUrl: string
  model: string
  code: string | null
  remainingMs: number
  failureCause: FailureCause | null
  wasRemoved: boolean
  /** Absent when a managed configuration fixes the address. */
  onChangeServer?(): void
  onOpenSettings(): void
}

export function PairingView(props: PairingViewProps): ReactElement {
  const { serverUrl, failureCause, onChangeServer } = props
  const changeServerButton = onChangeServer && (
    <Button label="Change server" icon="server" onPress={onChangeServer} hasPreferredFocus />
  )
  return (
    <FocusGroup>
      <Screen testID="pairing">
        <Header>
          {props.wasRemoved && (
            <IconCaption
              icon="info"
              color={tvColors.warning}
              text="This display was removed in the dashboard."
            />
          )}
        </Header>
        {failureCause ? (
          <ProblemView
            headline="Can't reach the service. Retrying…"
            {...FAILURE_EXPLANATIONS[failureCause]}
          >
            <IconCaption icon="globe" text={formatServerAddress(serverUrl)} />
          </ProblemView>
        ) : (
          <View style={styles.content}>
            <PairingCodeView {...props} />
          </View>
        )}
        <View style={styles.footer}>
          <ButtonRow>
            {changeServerButton}
            {failureCause && (
              <Button
                label="TV settings"
                icon="settings"
                onPress={props.onOpenSettings}
                hasPreferredFocus={!onChangeServer}
              />
            )}
          </ButtonRow>
          <View style={styles.model}>
            <IconCaption icon="tv" text={props.model} />
          </View>
          <View style={styles.status}>
            <StatusDot tone={failureCause ? 'warning' : 'success'} />
            <Text style={textStyles.caption}>
              {failureCause ? 'Not connected' : 'Waiting for an administrator'}
            </Text>
          </View>
        </View>
      </Screen>
    </FocusGroup>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center' },
  footer: { height: spacing.xxl, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  model: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})
