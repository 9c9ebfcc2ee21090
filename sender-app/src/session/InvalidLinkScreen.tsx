import type { ReactElement } from 'react'
import { Button } from '../components/Button'
import { Heading } from '../components/Heading'
import { Screen } from '../components/Screen'

export function InvalidLinkScreen({ onContinue }: { onContinue(): void }): ReactElement {
  return (
    <Screen
      heading={
        <Heading
          icon="alert-circle"
          tone="warning"
          title="That link doesn’t work"
          message="It doesn’t lead to a display at a secure address. Choose the display from the list instead."
        />
      }
      actions={<Button label="Choose a display" onPress={onContinue} />}
    />
  )
}
