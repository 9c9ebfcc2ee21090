import { onlineManager, useQueryClient } from '@tanstack/react-query'
import { WifiOff } from 'lucide-react'
import { useCallback, useSyncExternalStore, type ReactNode } from 'react'
import { isConnectionError } from '../api/errors'
import { Notice } from '../components'

function useIsOffline(): boolean {
  const queryCache = useQueryClient().getQueryCache()
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribers = [
        onlineManager.subscribe(onChange),
        // The cache also emits during other components' renders; a fetch result never does.
        queryCache.subscribe(({ type }) => {
          if (type === 'updated' || type === 'observerRemoved') onChange()
        }),
      ]
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
    },
    [queryCache],
  )
  return useSyncExternalStore(
    subscribe,
    () =>
      !onlineManager.isOnline() ||
      queryCache.findAll({ type: 'active' }).some((query) => isConnectionError(query.state.error)),
  )
}

export function OfflineBanner(): ReactNode {
  if (!useIsOffline()) return null
  return (
    <Notice tone="warning" icon={WifiOff} title="You’re offline">
      What you see may be out of date, and changes can’t be saved until the server is back in reach.
    </Notice>
  )
}
