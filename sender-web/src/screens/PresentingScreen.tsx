import {
  formatTakeoverCountdown,
  getPresentationNotice,
  getTakeoverNotice,
  POOR_QUALITY_ADVICE,
  type ContentMode,
  type Presentation,
  type Sender,
  type TakeoverRequest,
} from '@hallbeam/mirror-protocol/sender'
import { useNow } from '@hallbeam/mirror-protocol/sender/react'
import { AppWindow, Pause, Play, ScreenShareOff, Volume2, Wifi } from 'lucide-react'
import type { ReactElement } from 'react'
import { Button, ButtonRow } from '../components/Button'
import { Card, Footnote } from '../components/Card'
import { ContentModePicker } from '../components/ContentModePicker'
import { Heading } from '../components/Heading'
import { SessionFacts } from '../components/SessionFacts'

interface PresentingScreenProps {
  displayName: string
  presentation: Presentation
  contentMode: ContentMode
  controls: Omit<Sender, 'store' | 'start'>
}

export function PresentingScreen(props: PresentingScreenProps): ReactElement {
  const { displayName, presentation, contentMode, controls } = props
  const { isPaused, takeoverRequest } = presentation
  if (takeoverRequest) {
    return <TakeoverPrompt request={takeoverRequest} onAnswer={controls.answerTakeover} />
  }
  return (
    <>
      <Heading {...getPresentationNotice(presentation, displayName)} />
      <Card>
        <SessionFacts presentation={presentation} />
        <ContentModePicker contentMode={contentMode} onChange={controls.setContentMode} />
        <ButtonRow>
          <Button
            variant="secondary"
            icon={isPaused ? Play : Pause}
            onClick={() => controls.setPaused(!isPaused)}
          >
            {isPaused ? 'Resume' : 'Pause'}
          </Button>
          <Button variant="secondary" icon={AppWindow} onClick={controls.changeSource}>
            Change what’s shared
          </Button>
        </ButtonRow>
        <Button icon={ScreenShareOff} onClick={controls.stop}>
          Stop sharing
        </Button>
      </Card>
      {renderFootnote(props)}
    </>
  )
}

function renderFootnote({ presentation, controls }: PresentingScreenProps): ReactElement {
  if (presentation.soundStatus === 'missing') {
    return (
      <Button variant="quiet" onClick={controls.dismissSoundWarning}>
        Continue without sound
      </Button>
    )
  }
  if (presentation.quality?.level === 'poor') {
    return (
      <Footnote>
        <Wifi size={14} />
        {POOR_QUALITY_ADVICE}
      </Footnote>
    )
  }
  if (presentation.soundStatus === 'shared') {
    return (
      <Footnote>
        <Volume2 size={14} />
        Sound is shared too. Keep this tab open.
      </Footnote>
    )
  }
  return <Footnote>Keep this tab open while you present.</Footnote>
}

interface TakeoverPromptProps {
  request: TakeoverRequest
  onAnswer(isAccepted: boolean): void
}

function TakeoverPrompt({ request, onAnswer }: TakeoverPromptProps): ReactElement {
  const nowMs = useNow()
  return (
    <>
      <Heading {...getTakeoverNotice(request.senderName)} />
      <Card>
        <ButtonRow>
          <Button variant="secondary" autoFocus onClick={() => onAnswer(false)}>
            Keep presenting
          </Button>
          <Button onClick={() => onAnswer(true)}>Hand over</Button>
        </ButtonRow>
      </Card>
      <Footnote>{formatTakeoverCountdown(request.expiresAtMs - nowMs)}</Footnote>
    </>
  )
}
