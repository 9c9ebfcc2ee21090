import { isSameDisplay, type DisplayTarget } from '@hallbeam/mirror-protocol/sender'
import type { ReactElement } from 'react'
import { Button } from '../components/Button'
import { Heading } from '../components/Heading'
import { ListRow } from '../components/ListRow'
import { Screen } from '../components/Screen'
import { Spinner } from '../components/Spinner'
import { DisplayList } from './DisplayList'
import type { NearbyState } from './nearbyDisplays'

export interface FindScreenProps {
  nearby: NearbyState
  recentDisplays: DisplayTarget[]
  onSelect(display: DisplayTarget): void
  onScan(): void
  onTypeName(): void
  onOpenSettings(): void
  onOpenSystemSettings(): void
}

export function FindScreen(props: FindScreenProps): ReactElement {
  const { nearby, onSelect } = props
  const otherRecentDisplays = props.recentDisplays.filter(
    (recent) => !nearby.displays.some((display) => isSameDisplay(display, recent)),
  )
  return (
    <Screen
      onOpenSettings={props.onOpenSettings}
      heading={
        <>
          <Heading title="Choose a display" message="Look for its name on the big screen." />
          <Button icon="maximize" label="Scan its QR code" onPress={props.onScan} />
          <Button
            variant="secondary"
            icon="type"
            label="Type its name"
            onPress={props.onTypeName}
          />
        </>
      }
    >
      <DisplayList
        title="Nearby"
        icon="monitor"
        displays={nearby.displays}
        emptyRow={<NearbyStatusRow {...props} />}
        onSelect={onSelect}
      />
      {otherRecentDisplays.length > 0 && (
        <DisplayList
          title="Recent"
          icon="clock"
          displays={otherRecentDisplays}
          onSelect={onSelect}
        />
      )}
    </Screen>
  )
}

function NearbyStatusRow({ nearby, onOpenSystemSettings }: FindScreenProps): ReactElement {
  switch (nearby.status) {
    case 'searching':
      return (
        <ListRow
          icon="wifi"
          title="Looking for displays…"
          detail="Stay on the room’s Wi-Fi."
          accessory={<Spinner />}
        />
      )
    case 'settled':
      return (
        <ListRow
          icon="search"
          title="No displays found"
          detail="Some networks hide them. Scan the QR code or type the name instead."
        />
      )
    case 'failed':
      return (
        <ListRow
          icon="wifi-off"
          tone="warning"
          title="Can’t search this network"
          detail="Join the Wi-Fi named on the display, or scan its QR code."
        />
      )
    case 'denied':
      return (
        <ListRow
          icon="lock"
          tone="warning"
          title="Local network access is off"
          detail="Hallbeam needs it to find and reach displays. Tap to allow it in Settings."
          onPress={onOpenSystemSettings}
        />
      )
  }
}
