import { millisecondsInSecond } from 'date-fns/constants'
import { router, useIsFocused } from 'expo-router'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { useNowMs } from '../clock/useNowMs'
import { InputScope } from '../components/focus'
import { useReceiver } from '../root/receiverContext'
import { PairingView } from './PairingView'

export function PairingScreen(): ReactElement {
  const { core, pairingController } = useReceiver()
  const { issuedCode, ...state } = useStore(pairingController.store)
  const nowMs = useNowMs(core.clock, millisecondsInSecond)
  return (
    <InputScope isEnabled={useIsFocused()}>
      <PairingView
        serverUrl={state.serverUrl ?? ''}
        model={core.services.deviceInfo.model}
        code={issuedCode?.code ?? null}
        remainingMs={issuedCode ? issuedCode.expiresAtMs - nowMs : 0}
        failureCause={state.failureCause}
        wasRemoved={state.wasRemoved}
        onChangeServer={
          state.isServerManaged ? undefined : () => router.navigate('/server-address')
        }
        onOpenSettings={core.services.kiosk.openSystemSettings}
      />
    </InputScope>
  )
}
