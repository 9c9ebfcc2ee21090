import { CircleStop, Power, RefreshCw } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { toast } from 'sonner'
import { useAction } from '../../../api'
import { Button, ConfirmDialog } from '../../../components'
import { sendCommand, type DisplayProps } from './displayApi'

export function DisplayCommands({ display }: DisplayProps): ReactNode {
  const [pendingCommand, setPendingCommand] = useState<'restart' | 'end_session'>()
  const resync = useAction(() => sendCommand(display.id, 'resync'), `${display.name} is resyncing`)
  const closeDialog = () => setPendingCommand(undefined)
  if (display.status === 'unpaired') return null

  // A presentation keeps running, and has a presenter, while an alert covers it.
  const isPresenting =
    display.status === 'mirroring' || (display.status === 'alerting' && display.presenterName)
  return (
    <>
      {isPresenting && (
        <Button
          variant="dangerOutline"
          icon={CircleStop}
          onClick={() => setPendingCommand('end_session')}
        >
          End presentation
        </Button>
      )}
      <Button icon={RefreshCw} isLoading={resync.isPending} onClick={() => resync.mutate()}>
        Resync
      </Button>
      <Button icon={Power} onClick={() => setPendingCommand('restart')}>
        Restart
      </Button>
      {pendingCommand === 'end_session' && (
        <ConfirmDialog
          title="End the presentation?"
          description={`${display.presenterName ?? 'The presenter'} is disconnected, and ${display.name} returns to signage.`}
          confirmLabel="End presentation"
          onConfirm={async () => {
            await sendCommand(display.id, 'end_session')
            toast.success('Presentation ended')
          }}
          onClose={closeDialog}
        />
      )}
      {pendingCommand === 'restart' && (
        <ConfirmDialog
          title={`Restart ${display.name}?`}
          description="The app restarts, which ends any presentation in progress."
          confirmLabel="Restart"
          onConfirm={async () => {
            await sendCommand(display.id, 'restart')
            toast.success(`${display.name} is restarting`)
          }}
          onClose={closeDialog}
        />
      )}
    </>
  )
}
