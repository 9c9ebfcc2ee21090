import type { OutcomeNotice } from '@hallbeam/mirror-protocol/sender'
import type { ReactElement } from 'react'
import { Button } from '../components/Button'
import { Heading } from '../components/Heading'

interface OutcomeScreenProps {
  notice: OutcomeNotice
  onContinue(): void
}

export function OutcomeScreen({ notice, onContinue }: OutcomeScreenProps): ReactElement {
  return (
    <>
      <Heading {...notice} />
      <Button autoFocus onClick={onContinue}>
        {notice.actionLabel}
      </Button>
    </>
  )
}
