import clsx from 'clsx'
import { Download, ListVideo, Pencil, Stamp, Trash2 } from 'lucide-react'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { Link } from 'react-router'
import { toast } from 'sonner'
import {
  Button,
  ButtonLink,
  ConfirmDialog,
  DescriptionList,
  Dialog,
  DialogActions,
  FormDialog,
  SecondaryText,
  Stack,
  TextField,
} from '../../components'
import { formatCount, formatDateTime, formatDuration } from '../../formatting'
import styles from './Media.module.css'
import { deleteMedia, getFileUrl, renameMedia, type MediaEntry } from './mediaApi'
import { formatDimensions, formatFileSize, getFormatName } from './mediaFormatting'
import { MediaViewer } from './MediaViewer'

interface EntryDialogProps {
  entry: MediaEntry
  onClose: () => void
}

function UsageList({ usage }: { usage: MediaEntry['usage'] }): ReactElement {
  if (!usage.isLogo && usage.playlists.length === 0) {
    return <SecondaryText>No playlist uses this file.</SecondaryText>
  }
  return (
    <ul className={styles.usage}>
      {usage.isLogo && (
        <li>
          <Stamp size={16} />
          Your organization’s logo
        </li>
      )}
      {usage.playlists.map(({ id, name }) => (
        <li key={id}>
          <ListVideo size={16} />
          <Link to={`/playlists/${id}`}>{name}</Link>
        </li>
      ))}
    </ul>
  )
}

function RenameDialog({ entry, onClose }: EntryDialogProps): ReactElement {
  const form = useForm({ defaultValues: { fileName: entry.fileName } })
  return (
    <FormDialog
      title="Rename file"
      form={form}
      submitLabel="Rename"
      onSubmit={({ fileName }) => renameMedia(entry.id, fileName).then(onClose)}
      onClose={onClose}
    >
      <TextField
        label="Name"
        dir="auto"
        error={form.formState.errors.fileName?.message}
        {...form.register('fileName')}
      />
    </FormDialog>
  )
}

function DeleteDialog({
  entry,
  onDeleted,
  onClose,
}: EntryDialogProps & { onDeleted: () => void }): ReactElement {
  const { usage } = entry
  const isUsed = usage.playlists.length > 0

  if (usage.isLogo) {
    const description =
      'An administrator can choose another logo in Settings. Then you can delete this file.'
    return (
      <Dialog title="This file is your logo" description={description} onClose={onClose}>
        <DialogActions>
          <Button data-autofocus onClick={onClose}>
            OK
          </Button>
        </DialogActions>
      </Dialog>
    )
  }

  async function confirmDeletion(): Promise<void> {
    await deleteMedia(entry.id, { force: isUsed })
    toast.success(`Deleted “${entry.fileName}”`)
    onDeleted()
  }

  return (
    <ConfirmDialog
      title={`Delete “${entry.fileName}”?`}
      description={
        isUsed
          ? `It will be removed from ${formatCount(usage.playlists.length, 'playlist')}. This can’t be undone.`
          : 'No playlist uses it. This can’t be undone.'
      }
      confirmLabel={isUsed ? 'Remove and delete' : 'Delete'}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      {isUsed && <UsageList usage={usage} />}
    </ConfirmDialog>
  )
}

export function MediaDetailsDialog({ entry, onClose }: EntryDialogProps): ReactElement {
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete'>()
  const closeDialog = () => setOpenDialog(undefined)
  // The stored format can differ from the uploaded one, as it does for HEIC.
  const downloadName = `${entry.fileName.replace(/\.\w+$/, '')}.${getFormatName(entry).toLowerCase()}`

  return (
    <Dialog title={entry.fileName} size="large" onClose={onClose}>
      <div className={clsx(styles.stage, styles[entry.kind])}>
        <MediaViewer asset={entry} />
      </div>
      <div className={styles.facts}>
        <DescriptionList
          entries={{
            Format: `${getFormatName(entry)} · ${formatFileSize(entry.sizeBytes)}`,
            Dimensions: formatDimensions(entry),
            Length: entry.durationMs && formatDuration(entry.durationMs / 1000),
            Uploaded: formatDateTime(entry.createdAt),
          }}
        />
        <Stack gap="xs">
          <h3>Where it’s used</h3>
          <UsageList usage={entry.usage} />
        </Stack>
      </div>
      <DialogActions>
        <Button variant="dangerOutline" icon={Trash2} onClick={() => setOpenDialog('delete')}>
          Delete
        </Button>
        <Button icon={Pencil} onClick={() => setOpenDialog('rename')}>
          Rename
        </Button>
        <ButtonLink
          icon={Download}
          to={new URL(getFileUrl(entry.id), window.location.origin).href}
          download={downloadName}
          reloadDocument
        >
          Download
        </ButtonLink>
      </DialogActions>
      {openDialog === 'rename' && <RenameDialog entry={entry} onClose={closeDialog} />}
      {openDialog === 'delete' && (
        <DeleteDialog entry={entry} onDeleted={onClose} onClose={closeDialog} />
      )}
    </Dialog>
  )
}
