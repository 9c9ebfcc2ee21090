import { router } from 'expo-router'
import { useEffect, useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { useReceiver } from '../root/receiverContext'
import { ServerAddressView } from './ServerAddressView'

function returnToPairing(): void {
  router.dismissTo('/pairing')
}

export function ServerAddressScreen(): ReactElement {
  const { pairingController } = useReceiver()
  const serverUrl = useStore(pairingController.store, (state) => state.serverUrl)
  const [submission, setSubmission] = useState<{ problem: string | null } | null>(null)

  // The Pairing route exists only after the navigator has rendered with a server address.
  useEffect(() => {
    if (submission?.problem === null) returnToPairing()
  }, [submission])

  return (
    <ServerAddressView
      initialAddress={serverUrl?.replace('https://', '') ?? ''}
      problem={submission?.problem ?? null}
      onSubmit={(address) =>
        setSubmission({ problem: pairingController.submitServerAddress(address) })
      }
      onCancel={serverUrl ? returnToPairing : undefined}
    />
  )
}
