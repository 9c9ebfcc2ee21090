import { useEffect, useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { FocusGroup, useRemoteKey } from '../components/focus'
import { useReceiver } from '../root/receiverContext'
import { ConnectionDetailsView } from './ConnectionDetailsView'
import type { ConnectionInfo } from './connectionInfo'
import { SecondCodeView } from './SecondCodeView'

export const DETAILS_DURATION_MS = 15_000

interface ConnectionDetailsProps {
  info: ConnectionInfo
  isServerReachable: boolean
  isFooterVisible: boolean
}

/** Shows the code when the footer does not: on OK, or when a sender is asked for a second one. */
export function ConnectionDetails(props: ConnectionDetailsProps): ReactElement | null {
  const { info, isServerReachable, isFooterVisible } = props
  const { core, features } = useReceiver()
  const { store } = features.mirroring
  const hasPrompt = useStore(store, (state) => state.prompt !== null)
  const isSecondCodeRequested = useStore(store, (state) => state.isSecondCodeRequested)
  const [isOpen, setIsOpen] = useState(false)
  const closeDetails = (): void => setIsOpen(false)
  if (isOpen && hasPrompt) closeDetails()

  useRemoteKey((key) => {
    if (key === 'select') setIsOpen(true)
  })

  useEffect(() => {
    if (!isOpen) return
    const cancelTimeout = core.clock.setTimeout(() => setIsOpen(false), DETAILS_DURATION_MS)
    // Whoever read the code is now presenting, and must not be covered.
    const unsubscribe = store.subscribe(({ presenter }, previous) => {
      if (presenter && presenter.sessionId !== previous.presenter?.sessionId) setIsOpen(false)
    })
    return () => {
      cancelTimeout()
      unsubscribe()
    }
  }, [isOpen, core, store])

  if (isOpen) {
    return (
      <FocusGroup onBack={closeDetails} onKey={(key) => key === 'select' && closeDetails()}>
        <ConnectionDetailsView info={info} isServerReachable={isServerReachable} />
      </FocusGroup>
    )
  }
  const isCodeNeeded = isSecondCodeRequested && !isFooterVisible && !hasPrompt
  return isCodeNeeded && info.code ? <SecondCodeView code={info.code} /> : null
}
