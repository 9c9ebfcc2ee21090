import QrScanner from 'qr-scanner'
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react'
import { Notice } from '../../../components'
import { parsePairingCode } from './pairingCode'
import styles from './Pairing.module.css'

export function CodeScanner({ onScan }: { onScan: (code: string) => void }): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null)
  const [status, setStatus] = useState<'scanning' | 'foreignCode' | 'unavailable'>('scanning')

  const handleResult = useEffectEvent(({ data }: QrScanner.ScanResult) => {
    const code = parsePairingCode(data)
    if (code) onScan(code)
    else setStatus('foreignCode')
  })

  useEffect(() => {
    // Each scanner gets its own element: `destroy` stops that element's stream after a delay.
    const video = document.createElement('video')
    containerRef.current?.append(video)
    const scanner = new QrScanner(video, (result) => handleResult(result), {
      preferredCamera: 'environment',
      returnDetailedScanResult: true,
    })
    scanner.start().catch(() => video.isConnected && setStatus('unavailable'))
    return () => {
      scanner.destroy()
      video.remove()
    }
  }, [])

  if (status === 'unavailable') {
    return (
      <Notice tone="warning" title="The camera isn’t available">
        Allow this site to use the camera, or type the code instead.
      </Notice>
    )
  }
  return (
    <figure className={styles.scanner}>
      <div ref={containerRef} aria-hidden />
      <figcaption aria-live="polite">
        {status === 'foreignCode'
          ? 'That isn’t a pairing code. Scan the one on the TV’s pairing screen.'
          : 'Point the camera at the QR code on the TV.'}
      </figcaption>
    </figure>
  )
}
