import { MAX_SENDER_NAME_LENGTH } from '@hallbeam/mirror-protocol'
import { useState, type ReactElement } from 'react'
import { Button } from '../components/Button'
import { Card } from '../components/Card'
import { Heading } from '../components/Heading'
import { Hint } from '../components/Hint'
import { Screen } from '../components/Screen'
import { TextField } from '../components/TextField'
import { checkServerAddress, formatServerAddress } from './appSettings'
import { ServerField } from './ServerField'

export interface SettingsScreenProps {
  senderName: string
  defaultSenderName: string
  serverUrl: string | null
  allowsHttpServer: boolean
  hasRecentDisplays: boolean
  appVersion: string
  onSenderNameChange(senderName: string): void
  onServerUrlChange(serverUrl: string | null): void
  onClearRecentDisplays(): void
  onBack(): void
}

/** Every valid edit is saved as it is typed, so leaving the screen loses nothing. */
export function SettingsScreen(props: SettingsScreenProps): ReactElement {
  const [address, setAddress] = useState(formatServerAddress(props.serverUrl))
  const [addressError, setAddressError] = useState<string | null>(null)

  function changeAddress(text: string): void {
    const { serverUrl, error } = checkServerAddress(text, props.allowsHttpServer)
    const isAccepted = serverUrl !== null || text.trim() === ''
    setAddress(text)
    setAddressError(isAccepted ? null : error)
    if (isAccepted) props.onServerUrlChange(serverUrl)
  }

  return (
    <Screen
      onBack={props.onBack}
      heading={<Heading title="Settings" message="Changes are saved as you type." />}
    >
      <Card>
        <TextField
          label="Device name"
          help="The display shows this name when you start presenting."
          value={props.senderName}
          placeholder={props.defaultSenderName}
          maxLength={MAX_SENDER_NAME_LENGTH}
          returnKeyType="done"
          onChangeText={props.onSenderNameChange}
        />
        <ServerField value={address} error={addressError} onChangeText={changeAddress} />
      </Card>
      {props.hasRecentDisplays && (
        <Button
          variant="secondary"
          icon="trash-2"
          label="Forget recent displays"
          onPress={props.onClearRecentDisplays}
        />
      )}
      <Hint icon="lock" text="Your screen is encrypted, and never recorded." />
      <Hint icon="info" text={`Hallbeam ${props.appVersion}`} />
    </Screen>
  )
}
