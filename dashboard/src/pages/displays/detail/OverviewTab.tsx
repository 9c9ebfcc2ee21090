import { WifiOff } from 'lucide-react'
import type { ReactElement } from 'react'
import { Link } from 'react-router'
import {
  Card,
  DescriptionList,
  Notice,
  RelativeTime,
  SecondaryText,
  SplitLayout,
} from '../../../components'
import { formatDuration } from '../../../formatting'
import { AppVersion } from '../DisplayCells'
import { DeviceCard } from './DeviceCard'
import type { DisplayProps } from './displayApi'
import { DisplaySettingsForm } from './DisplaySettingsForm'

export function OverviewTab({ display }: DisplayProps): ReactElement {
  return (
    <>
      {display.status === 'offline' && (
        <Notice tone="error" icon={WifiOff} title="This display is offline">
          It can’t receive alerts. Check its power and network; changes that you save apply when
          it’s back.
        </Notice>
      )}
      {display.status === 'unpaired' && (
        <Notice tone="warning" title="No device is paired">
          Pair a device to bring this display back with its settings, or remove it.
        </Notice>
      )}
      {display.warnings.map(({ code, message }) => (
        <Notice key={code} tone="warning">
          {message}
        </Notice>
      ))}
      <SplitLayout
        summary={<StatusCard display={display} />}
        aside={<DeviceCard display={display} />}
      >
        <DisplaySettingsForm display={display} />
      </SplitLayout>
    </>
  )
}

function StatusCard({ display }: DisplayProps): ReactElement {
  const isOnline = display.status !== 'offline' && display.status !== 'unpaired'
  const { uptimeSec } = display.performance
  return (
    <Card title="Right now">
      <DescriptionList
        entries={{
          Presenter: isOnline ? display.presenterName : null,
          Playing: display.status === 'idle' ? (display.nowPlaying ?? 'Room name and clock') : null,
          Playlist: display.playlistId ? (
            <Link to={`/playlists/${display.playlistId}`}>{display.playlistName}</Link>
          ) : (
            <SecondaryText>None</SecondaryText>
          ),
          'Last seen': <RelativeTime timestamp={display.lastSeenAt} />,
          'Running for': isOnline && uptimeSec !== undefined ? formatDuration(uptimeSec) : null,
          Version: <AppVersion display={display} />,
        }}
      />
    </Card>
  )
}
