import { Plus } from 'lucide-react'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { api, unwrapResponse, type Schemas } from '../../../api'
import { Button, Dialog, DialogActions, FormDialog, Notice } from '../../../components'
import { getBrowserTimeZone } from '../../../formatting'
import { LocationField, NameField, PlaylistField } from '../DisplayFields'
import { PairingCodeField } from './PairingCodeField'

type Display = Schemas['Display']

/** Pairs displays one after another, carrying the location and the playlist to the next. */
export function AddDisplayDialog({ onClose }: { onClose: () => void }): ReactElement {
  const [previousDisplay, setPreviousDisplay] = useState<Display>()
  const [isShowingResult, setIsShowingResult] = useState(false)

  if (!previousDisplay || !isShowingResult) {
    return (
      <ClaimDialog
        previousDisplay={previousDisplay}
        onClose={onClose}
        onPaired={(display) => {
          setPreviousDisplay(display)
          setIsShowingResult(true)
        }}
      />
    )
  }
  const { name, connectionName } = previousDisplay
  return (
    <Dialog title={`${name} is paired`} onClose={onClose}>
      <Notice tone="success">
        The TV leaves its pairing screen in a few seconds. Presenters connect to it as “
        {connectionName}”.
      </Notice>
      <DialogActions>
        <Button onClick={onClose}>Done</Button>
        <Button
          data-autofocus
          variant="primary"
          icon={Plus}
          onClick={() => setIsShowingResult(false)}
        >
          Add another
        </Button>
      </DialogActions>
    </Dialog>
  )
}

interface ClaimDialogProps {
  previousDisplay?: Display
  onPaired: (display: Display) => void
  onClose: () => void
}

function ClaimDialog({ previousDisplay, onPaired, onClose }: ClaimDialogProps): ReactElement {
  const form = useForm<Schemas['DisplayClaim']>({
    defaultValues: {
      code: '',
      name: '',
      location: previousDisplay?.location ?? '',
      playlistId: previousDisplay?.playlistId ?? null,
    },
  })

  async function claimDisplay(values: Schemas['DisplayClaim']): Promise<void> {
    const body = { ...values, timeZone: getBrowserTimeZone() }
    onPaired(await unwrapResponse(api.POST('/admin/displays', { body })))
  }

  return (
    <FormDialog
      title="Add display"
      description="Open Hallbeam on the TV, then type or scan the code that it shows."
      form={form}
      submitLabel="Pair display"
      onSubmit={claimDisplay}
      onClose={onClose}
    >
      <PairingCodeField onScan={() => form.setFocus('name')} />
      <NameField />
      <LocationField />
      <PlaylistField />
    </FormDialog>
  )
}
