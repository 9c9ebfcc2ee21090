import { parseDisplayLink } from '@hallbeam/mirror-protocol/sender'
import { router } from 'expo-router'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { useAppModel } from '../root/appContext'
import { getConnectHref, returnToDisplayList } from '../root/navigation'
import { useIsForeground } from '../root/useIsForeground'
import { ScanScreen, type ScanStatus } from './ScanScreen'

export function ScanRoute(): ReactElement {
  const { qrScanner, system } = useAppModel().services
  const isForeground = useIsForeground()
  const [hasAccess, setHasAccess] = useState<boolean | null>(null)
  const [status, setStatus] = useState<ScanStatus>('scanning')
  const hasPrompted = useRef(false)
  const hasNavigated = useRef(false)

  useEffect(() => {
    if (!isForeground) return
    const canPrompt = !hasPrompted.current
    hasPrompted.current = true
    qrScanner.checkAccess({ canPrompt }).then(setHasAccess, () => setStatus('failed'))
  }, [isForeground, qrScanner])

  // The camera reports a code for every frame in which it is visible.
  function handleScan(text: string): void {
    const link = parseDisplayLink(text)
    if (!link) return setStatus('foreign')
    if (hasNavigated.current) return
    hasNavigated.current = true
    system.vibrate()
    router.replace(getConnectHref(link))
  }

  return (
    <ScanScreen
      status={hasAccess === false ? 'denied' : status}
      camera={
        hasAccess && <qrScanner.View onScan={handleScan} onError={() => setStatus('failed')} />
      }
      onTypeName={() => router.replace('/name')}
      onOpenSystemSettings={system.openSettings}
      onBack={returnToDisplayList}
    />
  )
}
