import {
  getPresentationNotice,
  POOR_QUALITY_ADVICE,
  type Presentation,
} from '@hallbeam/mirror-protocol/sender'
import type { ReactElement } from 'react'
import { Button } from '../components/Button'
import { Card } from '../components/Card'
import { Heading } from '../components/Heading'
import { Hint } from '../components/Hint'
import { ListRow } from '../components/ListRow'
import { Screen } from '../components/Screen'
import { SessionFacts } from './SessionFacts'

interface PresentingScreenProps {
  displayName: string
  presentation: Presentation
  isNotificationBlocked: boolean
  onPauseChange(isPaused: boolean): void
  onStop(): void
  onOpenSystemSettings(): void
}

export function PresentingScreen(props: PresentingScreenProps): ReactElement {
  const { presentation } = props
  const { isPaused } = presentation
  return (
    <Screen
      heading={<Heading {...getPresentationNotice(presentation, props.displayName)} />}
      actions={
        <>
          <Button
            variant="secondary"
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? 'Resume' : 'Pause'}
            onPress={() => props.onPauseChange(!isPaused)}
          />
          <Button icon="stop-circle" label="Stop sharing" onPress={props.onStop} />
        </>
      }
    >
      <SessionFacts presentation={presentation} />
      {props.isNotificationBlocked && (
        <Card isList>
          <ListRow
            icon="bell-off"
            tone="warning"
            title="Notifications are off"
            detail="Allow them in Settings to be reminded that you’re sharing."
            onPress={props.onOpenSystemSettings}
          />
        </Card>
      )}
      {presentation.quality?.level === 'poor' ? (
        <Hint icon="wifi" text={POOR_QUALITY_ADVICE} />
      ) : (
        <Hint
          icon="volume-x"
          text={isPaused ? 'Sound isn’t shared.' : 'Open any app to show it. Sound isn’t shared.'}
        />
      )}
    </Screen>
  )
}
