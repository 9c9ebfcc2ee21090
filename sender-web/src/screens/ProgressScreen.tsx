import type { Notice } from '@hallbeam/mirror-protocol/sender'
import type { ReactElement } from 'react'
import { Button } from '../components/Button'
import { Heading } from '../components/Heading'

interface ProgressScreenProps {
  notice: Notice
  onCancel(): void
}

export function ProgressScreen({ notice, onCancel }: ProgressScreenProps): ReactElement {
  return (
    <>
      <Heading {...notice} isBusy />
      <Button variant="secondary" onClick={onCancel}>
        Cancel
      </Button>
    </>
  )
}
