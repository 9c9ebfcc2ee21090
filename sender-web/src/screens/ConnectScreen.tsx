import { getConnectionNameError, type Preferences } from '@hallbeam/mirror-protocol/sender'
import { useDisplayLookup } from '@hallbeam/mirror-protocol/sender/react'
import { Lock, ScreenShare } from 'lucide-react'
import { useRef, useState, type ReactElement } from 'react'
import { Button } from '../components/Button'
import { Card, Footnote } from '../components/Card'
import { CodeField } from '../components/CodeField'
import { DisplayField } from '../components/DisplayField'
import { Heading } from '../components/Heading'
import { ShareOptions } from '../components/ShareOptions'
import { useCodeEntry } from '../hooks/useCodeEntry'

interface ConnectScreenProps {
  serverUrl: string
  displayName: string
  defaultSenderName: string
  preferences: Preferences
  onDisplayNameChange(name: string): void
  onPreferencesChange(changes: Partial<Preferences>): void
  onShare(connectionName: string, code: string): void
}

export function ConnectScreen(props: ConnectScreenProps): ReactElement {
  const { displayName, preferences, onDisplayNameChange } = props
  const lookup = useDisplayLookup(props.serverUrl, displayName)
  const [codeEntry, validateCode] = useCodeEntry()
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const nameInput = useRef<HTMLInputElement>(null)
  const nameError = getConnectionNameError(displayName)

  function submitForm(): void {
    setHasSubmitted(true)
    const isCodeValid = validateCode()
    if (nameError) nameInput.current?.focus()
    else if (isCodeValid) props.onShare(lookup?.connectionName ?? displayName, codeEntry.code)
  }

  return (
    <>
      <Heading title="Share your screen" message="Enter the name and code shown on the display." />
      <Card onSubmit={submitForm}>
        <DisplayField
          ref={nameInput}
          name={displayName}
          error={hasSubmitted ? nameError : null}
          lookup={lookup}
          recentNames={preferences.recentDisplays.map((display) => display.connectionName)}
          autoFocus={displayName === ''}
          onChange={onDisplayNameChange}
          onRecentSelect={(name) => {
            onDisplayNameChange(name)
            codeEntry.ref.current?.focus()
          }}
        />
        <CodeField {...codeEntry} autoFocus={displayName !== ''} />
        <ShareOptions
          preferences={preferences}
          defaultSenderName={props.defaultSenderName}
          onChange={props.onPreferencesChange}
        />
        <Button type="submit" icon={ScreenShare}>
          Share screen
        </Button>
      </Card>
      <Footnote>
        <Lock size={14} />
        Encrypted, and never recorded.
      </Footnote>
    </>
  )
}
