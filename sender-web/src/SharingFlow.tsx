import {
  getCodeRefusalNotice,
  getOutcomeNotice,
  getProgressNotice,
  resolveDisplay,
} from '@hallbeam/mirror-protocol/sender'
import { useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import type { AppProps } from './App'
import { CodeRefusedScreen } from './screens/CodeRefusedScreen'
import { ConnectScreen } from './screens/ConnectScreen'
import { OutcomeScreen } from './screens/OutcomeScreen'
import { PresentingScreen } from './screens/PresentingScreen'
import { ProgressScreen } from './screens/ProgressScreen'

/** Shows the screen for the sender's state. */
export function SharingFlow({ environment, sender, preferencesStore }: AppProps): ReactElement {
  const state = useStore(sender.store)
  const preferences = useStore(preferencesStore)
  const { platform, serverUrl } = environment
  const [displayName, setDisplayName] = useState(
    environment.linkedDisplayName || (preferences.recentDisplays[0]?.connectionName ?? ''),
  )

  switch (state.phase) {
    case 'idle':
      return (
        <ConnectScreen
          serverUrl={serverUrl}
          displayName={displayName}
          defaultSenderName={environment.defaultSenderName}
          preferences={preferences}
          onDisplayNameChange={setDisplayName}
          onPreferencesChange={(changes) => preferencesStore.setState(changes)}
          onShare={(connectionName, code) => {
            const target = resolveDisplay(connectionName, serverUrl, preferences.recentDisplays)
            void sender.start(target, code)
          }}
        />
      )
    case 'capturing':
    case 'connecting':
    case 'waiting':
      return (
        <ProgressScreen
          notice={getProgressNotice(state.phase, state.target.connectionName, platform)}
          onCancel={sender.stop}
        />
      )
    case 'codeRefused':
      return (
        <CodeRefusedScreen
          notice={getCodeRefusalNotice(state.refusal, state.target.connectionName)}
          onSubmit={(code) => void sender.start(state.target, code)}
          onCancel={sender.stop}
        />
      )
    case 'presenting':
      return (
        <PresentingScreen
          displayName={state.target.connectionName}
          presentation={state.presentation}
          contentMode={preferences.contentMode}
          controls={sender}
        />
      )
    case 'ended':
      return <OutcomeScreen notice={getOutcomeNotice(state, platform)} onContinue={sender.stop} />
  }
}
