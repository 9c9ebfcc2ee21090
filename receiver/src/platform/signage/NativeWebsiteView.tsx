import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { WebView } from 'react-native-webview'
import { UnattendedWebContainer } from '../../../modules/kiosk/UnattendedWebContainer'
import { isDownloadUrl } from './downloadDetection'
import type { LoadingViewProps } from './signagePlatform'

/** Android reports a failed load as finished just before its error, and paints after finishing. */
export const SETTLE_DELAY_MS = 400
const ALLOWED_URL_PATTERN = /^(https?:|about:(blank|srcdoc)$)/i

/** A top-level page that cannot take the focus, make a sound, or open a window or another app. */
export function NativeWebsiteView({
  uri,
  onReady,
  onError,
}: LoadingViewProps): ReactElement | null {
  const settleTimerId = useRef<ReturnType<typeof setTimeout>>(undefined)
  const hasFailed = useRef(false)
  const [isPage, setIsPage] = useState(false)
  const reportDownload = useEffectEvent(() => onError('The address is a file, not a web page'))

  useEffect(() => {
    let isMounted = true
    void isDownloadUrl(uri).then((isDownload) => {
      if (!isMounted) return
      if (isDownload) reportDownload()
      else setIsPage(true)
    })
    return () => {
      isMounted = false
      clearTimeout(settleTimerId.current)
    }
  }, [uri])

  function handleLoad(): void {
    clearTimeout(settleTimerId.current)
    if (!hasFailed.current) settleTimerId.current = setTimeout(onReady, SETTLE_DELAY_MS)
  }

  function handleFailure(reason: string): void {
    clearTimeout(settleTimerId.current)
    hasFailed.current = true
    onError(reason)
  }

  if (!isPage) return null
  return (
    <UnattendedWebContainer style={styles.container}>
      <WebView
        source={{ uri }}
        // The library hands every URL outside this list to Linking, which opens other apps.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={(request) => ALLOWED_URL_PATTERN.test(request.url)}
        // Nobody taps a TV, so only muted media plays: a page stays silent under a silent alert.
        mediaPlaybackRequiresUserAction
        showsVerticalScrollIndicator={false}
        showsHorizontalScrollIndicator={false}
        onLoad={handleLoad}
        onError={({ nativeEvent }) =>
          handleFailure(`The website could not be reached (${nativeEvent.description})`)
        }
        onHttpError={({ nativeEvent }) =>
          handleFailure(`The website answered with error ${nativeEvent.statusCode}`)
        }
        onRenderProcessGone={() => handleFailure('The website crashed')}
      />
    </UnattendedWebContainer>
  )
}

const styles = StyleSheet.create({ container: { flex: 1 } })
