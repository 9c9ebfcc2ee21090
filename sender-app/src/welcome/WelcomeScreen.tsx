import type { ReactElement } from 'react'
import { Button } from '../components/Button'
import { Card } from '../components/Card'
import { Heading } from '../components/Heading'
import { ListRow } from '../components/ListRow'
import { Screen } from '../components/Screen'

export function WelcomeScreen({ onContinue }: { onContinue(): void }): ReactElement {
  return (
    <Screen
      heading={
        <Heading
          title="Your screen, on the big screen"
          message="Present on any Hallbeam display. No cable, and no account."
        />
      }
      actions={<Button label="Continue" onPress={onContinue} />}
    >
      <Card isList>
        <ListRow
          icon="wifi"
          title="Local network"
          detail="Allow it, so Hallbeam can find the displays near you and reach them directly."
        />
        <ListRow
          icon="cast"
          title="Screen capture"
          detail="You’re asked each time you share. The picture is encrypted and never recorded."
          hasDivider
        />
        <ListRow
          icon="volume-x"
          title="Picture only"
          detail="Sound from this device isn’t shared. For a video with sound, use a computer."
          hasDivider
        />
      </Card>
    </Screen>
  )
}
