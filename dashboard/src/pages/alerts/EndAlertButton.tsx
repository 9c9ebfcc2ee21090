import { CircleStop } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { toast } from 'sonner'
import { api, unwrapResponse, type Schemas } from '../../api'
import { Button, ConfirmDialog } from '../../components'

export function EndAlertButton({ alert }: { alert: Schemas['Alert'] }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false)
  const noun = alert.isExercise ? 'drill' : 'alert'

  async function endAlert(): Promise<void> {
    const params = { path: { alertId: alert.id } }
    await unwrapResponse(api.POST('/admin/alerts/{alertId}/end', { params }))
    toast.success(`The ${noun} has ended`)
  }

  return (
    <>
      {alert.canEnd && (
        <Button variant="dangerOutline" icon={CircleStop} onClick={() => setIsConfirming(true)}>
          End {noun}
        </Button>
      )}
      {isConfirming && (
        <ConfirmDialog
          title={`End this ${noun}?`}
          description={
            <>
              “{alert.headline}” leaves every display now.
              {alert.sourceKind === 'provider' &&
                ' It comes back only if the provider sends a newer update.'}
            </>
          }
          confirmLabel={`End ${noun}`}
          cancelLabel="Keep showing"
          onConfirm={endAlert}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
