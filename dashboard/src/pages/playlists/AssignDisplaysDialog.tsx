import { useVirtualizer } from '@tanstack/react-virtual'
import { MonitorOff, SearchX } from 'lucide-react'
import { useMemo, useRef, useState, type ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { toast } from 'sonner'
import {
  Checkbox,
  Dialog,
  EmptyState,
  FormDialog,
  QueryBoundary,
  Row,
  SearchInput,
  SecondaryText,
  Select,
} from '../../components'
import { formatCount, formatNumber } from '../../formatting'
import { matchesSearch } from './matchesSearch'
import {
  changeAssignments,
  useDisplayAssignments,
  usePlaylistList,
  type DisplayAssignment,
} from './playlistApi'
import styles from './Playlists.module.css'

const TITLE = 'Choose displays'
const ROW_HEIGHT_PX = 56

interface AssignDisplaysDialogProps {
  playlist: { id: string; name: string }
  onClose: () => void
}

interface DisplayListProps {
  displays: DisplayAssignment[]
  selectedIds: ReadonlySet<string>
  describeDisplay: (display: DisplayAssignment) => string
  onToggle: (display: DisplayAssignment, isSelected: boolean) => void
}

function DisplayList({
  displays,
  selectedIds,
  describeDisplay,
  onToggle,
}: DisplayListProps): ReactElement {
  const scrollRef = useRef<HTMLDivElement>(null)
  const virtualizer = useVirtualizer({
    count: displays.length,
    getScrollElement: () => scrollRef.current,
    estimateSize: () => ROW_HEIGHT_PX,
    overscan: 8,
  })
  return (
    <div ref={scrollRef} className={styles.displayList}>
      {displays.length === 0 && <EmptyState icon={SearchX} title="No displays match" />}
      <ul aria-label="Displays" style={{ height: virtualizer.getTotalSize() }}>
        {virtualizer.getVirtualItems().map(({ index, start, size }) => {
          const display = displays[index]
          if (!display) return null
          return (
            <li key={display.id} className={styles.displayRow} style={{ top: start, height: size }}>
              <Checkbox
                label={display.name}
                description={describeDisplay(display)}
                checked={selectedIds.has(display.id)}
                onChange={(event) => onToggle(display, event.target.checked)}
              />
            </li>
          )
        })}
      </ul>
    </div>
  )
}

function AssignmentForm({
  playlist,
  displays,
  onClose,
}: AssignDisplaysDialogProps & { displays: DisplayAssignment[] }): ReactElement {
  const [initialIds] = useState(
    () =>
      new Set(displays.filter(({ playlistId }) => playlistId === playlist.id).map(({ id }) => id)),
  )
  const form = useForm({ defaultValues: { displayIds: [...initialIds] } })
  const selectedIds = new Set(useWatch({ control: form.control, name: 'displayIds' }))
  const [search, setSearch] = useState('')
  const [location, setLocation] = useState('')
  const playlists = usePlaylistList().data?.playlists

  const locations = useMemo(
    () => [...new Set(displays.map((display) => display.location))].filter(Boolean).sort(),
    [displays],
  )
  const matches = useMemo(
    () =>
      displays.filter(
        (display) =>
          (!location || display.location === location) &&
          matchesSearch(`${display.name} ${display.location}`, search),
      ),
    [displays, location, search],
  )

  /** Keeps the IDs in the order of `displays`, so that an undone change leaves the form clean. */
  function setSelected(changedDisplays: DisplayAssignment[], isSelected: boolean): void {
    const changedIds = new Set(changedDisplays.map(({ id }) => id))
    const displayIds = displays
      .map(({ id }) => id)
      .filter((id) => (changedIds.has(id) ? isSelected : selectedIds.has(id)))
    form.setValue('displayIds', displayIds, { shouldDirty: true })
  }

  function describeDisplay(display: DisplayAssignment): string {
    const otherPlaylist = playlists?.find(
      ({ id }) => id === display.playlistId && id !== playlist.id,
    )
    const verb = selectedIds.has(display.id) ? 'Replaces' : 'Playing'
    return [display.location, otherPlaylist && `${verb} “${otherPlaylist.name}”`]
      .filter(Boolean)
      .join(' · ')
  }

  async function saveAssignments(): Promise<void> {
    await changeAssignments(playlist.id, {
      assignDisplayIds: [...selectedIds].filter((id) => !initialIds.has(id)),
      unassignDisplayIds: [...initialIds].filter((id) => !selectedIds.has(id)),
    })
    toast.success(`“${playlist.name}” is on ${formatCount(selectedIds.size, 'display')}`)
    onClose()
  }

  return (
    <FormDialog
      title={TITLE}
      description={`The displays you select play “${playlist.name}”.`}
      size="large"
      form={form}
      submitLabel="Save"
      onSubmit={saveAssignments}
      onClose={onClose}
    >
      <Row>
        <SearchInput label="Search by name or location" value={search} onChange={setSearch} />
        <Select
          aria-label="Location"
          value={location}
          onChange={(event) => setLocation(event.target.value)}
        >
          <option value="">All locations</option>
          {locations.map((name) => (
            <option key={name} value={name}>
              {name}
            </option>
          ))}
        </Select>
      </Row>
      <Row className={styles.selectionSummary}>
        <Checkbox
          label={`Select all ${formatNumber(matches.length)}`}
          disabled={matches.length === 0}
          checked={matches.length > 0 && matches.every(({ id }) => selectedIds.has(id))}
          onChange={(event) => setSelected(matches, event.target.checked)}
        />
        <SecondaryText role="status">{formatNumber(selectedIds.size)} selected</SecondaryText>
      </Row>
      <DisplayList
        displays={matches}
        selectedIds={selectedIds}
        describeDisplay={describeDisplay}
        onToggle={(display, isSelected) => setSelected([display], isSelected)}
      />
    </FormDialog>
  )
}

export function AssignDisplaysDialog(props: AssignDisplaysDialogProps): ReactElement {
  const query = useDisplayAssignments()
  if (query.data?.length) return <AssignmentForm {...props} displays={query.data} />
  return (
    <Dialog title={TITLE} size="large" onClose={props.onClose}>
      <QueryBoundary query={query}>
        {() => (
          <EmptyState
            icon={MonitorOff}
            title="No displays yet"
            description="An administrator pairs displays on the Displays page. They will appear here."
          />
        )}
      </QueryBoundary>
    </Dialog>
  )
}
