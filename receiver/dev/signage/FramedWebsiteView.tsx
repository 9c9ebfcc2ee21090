import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import type { LoadingViewProps } from '../../src/platform/signage/signagePlatform'

const PAINT_DELAY_MS = 100
const FRAME_STYLE = { width: '100%', height: '100%', border: 0, background: 'white' }

/** A frame fires `load` for an error page too, so a request beside it finds the failure. */
async function findFailure(url: string, signal: AbortSignal): Promise<string | null> {
  try {
    // Without CORS headers the status is hidden, and only a network error can be seen.
    const response = await fetch(url, { signal }).catch(() =>
      fetch(url, { signal, mode: 'no-cors' }),
    )
    void response.body?.cancel()
    return response.status >= 400 ? `The website answered with error ${response.status}` : null
  } catch {
    return 'The website could not be reached'
  }
}

/** Stands in for the web view. Unlike the TV, it cannot show a site that forbids framing. */
export function FramedWebsiteView({ uri, onReady, onError }: LoadingViewProps): ReactElement {
  const [isReachable, setIsReachable] = useState(false)
  const [isLoaded, setIsLoaded] = useState(false)
  const reportReady = useEffectEvent(onReady)
  const reportError = useEffectEvent(onError)

  useEffect(() => {
    const controller = new AbortController()
    void findFailure(uri, controller.signal).then((failure) => {
      if (controller.signal.aborted) return
      if (failure) reportError(failure)
      else setIsReachable(true)
    })
    return () => controller.abort()
  }, [uri])

  useEffect(() => {
    if (!isReachable || !isLoaded) return
    const timerId = setTimeout(() => reportReady(), PAINT_DELAY_MS)
    return () => clearTimeout(timerId)
  }, [isReachable, isLoaded])

  return (
    <iframe
      title="Website"
      src={uri}
      sandbox="allow-scripts allow-same-origin"
      inert
      style={FRAME_STYLE}
      onLoad={() => setIsLoaded(true)}
    />
  )
}
