import {
  getConnectionNameError,
  MAX_CONNECTION_NAME_LENGTH,
  type DisplayLink,
} from '@hallbeam/mirror-protocol/sender'
import { useState, type ReactElement } from 'react'
import { Button } from '../components/Button'
import { Card } from '../components/Card'
import { Heading } from '../components/Heading'
import { Screen } from '../components/Screen'
import { TextField } from '../components/TextField'
import { checkServerAddress, formatServerAddress } from '../settings/appSettings'
import { ServerField } from '../settings/ServerField'

export interface NameScreenProps {
  initialServerUrl: string | null
  allowsHttpServer: boolean
  onSubmit(link: DisplayLink): void
  onBack(): void
}

export function NameScreen(props: NameScreenProps): ReactElement {
  const [name, setName] = useState('')
  const [address, setAddress] = useState(formatServerAddress(props.initialServerUrl))
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const nameError = getConnectionNameError(name)
  const { serverUrl, error: addressError } = checkServerAddress(address, props.allowsHttpServer)

  function submitForm(): void {
    setHasSubmitted(true)
    if (!nameError && serverUrl) props.onSubmit({ connectionName: name.trim(), serverUrl })
  }

  return (
    <Screen
      onBack={props.onBack}
      heading={<Heading title="Type its name" message="It’s at the bottom of the display." />}
    >
      <Card>
        <TextField
          label="Display"
          value={name}
          error={hasSubmitted ? nameError : null}
          maxLength={MAX_CONNECTION_NAME_LENGTH}
          autoFocus
          autoCapitalize="words"
          returnKeyType="go"
          onChangeText={setName}
          onSubmitEditing={submitForm}
        />
        <ServerField
          value={address}
          error={hasSubmitted ? addressError : null}
          returnKeyType="go"
          onChangeText={setAddress}
          onSubmitEditing={submitForm}
        />
        <Button label="Continue" onPress={submitForm} />
      </Card>
    </Screen>
  )
}
