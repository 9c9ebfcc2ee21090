import { TriangleAlert } from 'lucide-react'
import type { Schemas } from '../../../api'
import {
  Checkbox,
  Pill,
  RelativeTime,
  Row,
  SecondaryText,
  TitleCell,
  type Column,
} from '../../../components'
import { formatCount } from '../../../formatting'
import { AppVersion, StatusPill } from '../DisplayCells'
import styles from './DisplayList.module.css'
import type { Selection } from './useSelection'

type DisplayListItem = Schemas['DisplayListItem']

export const DISPLAY_COLUMNS: Column<DisplayListItem>[] = [
  {
    header: 'Display',
    sortKey: 'name',
    renderCell: ({ id, name, location }) => (
      <TitleCell title={name} subtitle={location} to={`/displays/${id}`} />
    ),
  },
  {
    header: 'Status',
    sortKey: 'status',
    width: '21%',
    renderCell: (display) => (
      <Row gap="xxs">
        <StatusPill display={display} />
        {display.warningCount > 0 && (
          <Pill tone="warning" icon={TriangleAlert}>
            <span aria-hidden>{display.warningCount}</span>
            <span className="visually-hidden">{formatCount(display.warningCount, 'warning')}</span>
          </Pill>
        )}
      </Row>
    ),
  },
  {
    header: 'Playlist',
    sortKey: 'playlist',
    width: '18%',
    narrowLayout: 'hidden',
    renderCell: ({ playlistName }) =>
      playlistName ? (
        <span className={styles.playlistName}>{playlistName}</span>
      ) : (
        <SecondaryText>None</SecondaryText>
      ),
  },
  {
    header: 'Version',
    sortKey: 'version',
    width: '16%',
    renderCell: (display) => <AppVersion display={display} />,
  },
  {
    header: 'Last seen',
    sortKey: 'lastSeen',
    width: '14%',
    renderCell: ({ lastSeenAt }) => (
      <SecondaryText>
        <RelativeTime timestamp={lastSeenAt} />
      </SecondaryText>
    ),
  },
]

export function createSelectionColumn(
  selection: Selection,
  pageItems: DisplayListItem[],
): Column<DisplayListItem> {
  const selectedCount = pageItems.filter(({ id }) => selection.names.has(id)).length
  return {
    header: 'Select',
    kind: 'selection',
    headerContent: (
      <Checkbox
        label="Select this page"
        isLabelHidden
        checked={selectedCount === pageItems.length}
        ref={(input) => {
          if (input) input.indeterminate = selectedCount > 0 && selectedCount < pageItems.length
        }}
        onChange={(event) => selection.setSelected(pageItems, event.target.checked)}
      />
    ),
    renderCell: (display) => (
      <Checkbox
        label={`Select ${display.name}`}
        isLabelHidden
        checked={selection.names.has(display.id)}
        onChange={(event) => selection.setSelected([display], event.target.checked)}
      />
    ),
  }
}
