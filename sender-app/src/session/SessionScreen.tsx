import type { SenderPlatform } from '@hallbeam/mirror-protocol'
import {
  getCodeRefusalNotice,
  getOutcomeNotice,
  getProgressNotice,
  requiresAnotherDisplay,
  type Sender,
  type SenderState,
} from '@hallbeam/mirror-protocol/sender'
import type { ReactElement } from 'react'
import { Button } from '../components/Button'
import { Heading } from '../components/Heading'
import { Hint } from '../components/Hint'
import { Screen } from '../components/Screen'
import { Spinner } from '../components/Spinner'
import { CodeForm } from './CodeForm'
import { PresentingScreen } from './PresentingScreen'
import { TakeoverScreen } from './TakeoverScreen'

export interface SessionScreenProps {
  state: Exclude<SenderState, { phase: 'idle' }>
  platform: SenderPlatform
  controls: Pick<Sender, 'start' | 'stop' | 'setPaused' | 'answerTakeover'>
  isNotificationBlocked: boolean
  /** Leaves this display for the list of displays. */
  onLeave(): void
  onOpenSystemSettings(): void
}

/** Shows the screen for every state of the sender from the first code on. */
export function SessionScreen(props: SessionScreenProps): ReactElement {
  const { state, platform, controls } = props
  const { connectionName } = state.target

  switch (state.phase) {
    case 'capturing':
    case 'connecting':
    case 'waiting':
      return (
        <Screen
          heading={<Heading {...getProgressNotice(state.phase, connectionName, platform)} />}
          actions={<Button variant="secondary" label="Cancel" onPress={controls.stop} />}
        >
          <Spinner />
        </Screen>
      )
    case 'codeRefused':
      return (
        <Screen
          onBack={controls.stop}
          heading={<Heading {...getCodeRefusalNotice(state.refusal, connectionName)} />}
        >
          <CodeForm onSubmit={(code) => void controls.start(state.target, code)} />
          <Hint icon="eye-off" text="Nobody can see your screen yet." />
        </Screen>
      )
    case 'presenting': {
      const { takeoverRequest } = state.presentation
      if (takeoverRequest) {
        return <TakeoverScreen request={takeoverRequest} onAnswer={controls.answerTakeover} />
      }
      return (
        <PresentingScreen
          displayName={connectionName}
          presentation={state.presentation}
          isNotificationBlocked={props.isNotificationBlocked}
          onPauseChange={controls.setPaused}
          onStop={controls.stop}
          onOpenSystemSettings={props.onOpenSystemSettings}
        />
      )
    }
    case 'ended': {
      const notice = getOutcomeNotice(state, platform)
      const actions = requiresAnotherDisplay(state.outcome) ? (
        <Button label="Choose another display" onPress={props.onLeave} />
      ) : (
        <>
          <Button label={notice.actionLabel} onPress={controls.stop} />
          <Button variant="quiet" label="Choose another display" onPress={props.onLeave} />
        </>
      )
      return <Screen heading={<Heading {...notice} />} actions={actions} />
    }
  }
}
