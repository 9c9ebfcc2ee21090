import type { ReactElement } from 'react'
import { Button } from '../components/Button'
import { Card } from '../components/Card'
import { Heading } from '../components/Heading'
import { ListRow } from '../components/ListRow'
import { Screen } from '../components/Screen'
import { BeamIllustration } from './BeamIllustration'

export function WelcomeScreen({ onContinue }: { onContinue(): void }): ReactElement {
  return (
    <Screen
      heading={
        <>
          <BeamIllustration />
          <Heading title="Show the room" message="Present without a cable or an account." />
        </>
      }
      actions={<Button label="Continue" onPress={onContinue} />}
    >
      <Card isList>
        <ListRow
          icon="wifi"
          title="Local network"
          detail="Allow it, so Hallbeam can find and reach the displays near you."
        />
        <ListRow
          icon="cast"
          title="Screen capture"
          detail="You’re asked each time. It’s encrypted, and never recorded."
          hasDivider
        />
        <ListRow
          icon="volume-x"
          title="Picture only"
          detail="This device’s sound isn’t shared. For sound, use a computer."
          hasDivider
        />
      </Card>
    </Screen>
  )
}
