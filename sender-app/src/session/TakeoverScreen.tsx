import {
  formatTakeoverCountdown,
  getTakeoverNotice,
  type TakeoverRequest,
} from '@hallbeam/mirror-protocol/sender'
import { useNow } from '@hallbeam/mirror-protocol/sender/react'
import type { ReactElement } from 'react'
import { Button } from '../components/Button'
import { Heading } from '../components/Heading'
import { Hint } from '../components/Hint'
import { Screen } from '../components/Screen'

interface TakeoverScreenProps {
  request: TakeoverRequest
  onAnswer(isAccepted: boolean): void
}

export function TakeoverScreen({ request, onAnswer }: TakeoverScreenProps): ReactElement {
  const nowMs = useNow()
  return (
    <Screen
      heading={<Heading {...getTakeoverNotice(request.senderName)} />}
      actions={
        <>
          <Button variant="secondary" label="Keep presenting" onPress={() => onAnswer(false)} />
          <Button label="Hand over" onPress={() => onAnswer(true)} />
        </>
      }
    >
      <Hint icon="clock" text={formatTakeoverCountdown(request.expiresAtMs - nowMs)} />
    </Screen>
  )
}
