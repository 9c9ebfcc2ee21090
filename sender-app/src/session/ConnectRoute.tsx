import { isValidConnectionName, resolveDisplay } from '@hallbeam/mirror-protocol/sender'
import { useDisplayLookup } from '@hallbeam/mirror-protocol/sender/react'
import { Redirect, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { useAppModel } from '../root/appContext'
import { returnToDisplayList } from '../root/navigation'
import { checkServerAddress } from '../settings/appSettings'
import { CodeScreen } from './CodeScreen'
import { InvalidLinkScreen } from './InvalidLinkScreen'
import { SessionScreen } from './SessionScreen'
import { useSessionEffects } from './useSessionEffects'

/** `/connect?server=&display=`, which any app or page can open. */
export function ConnectRoute(): ReactElement {
  const { sender, services, nearbyDisplays, preferencesStore } = useAppModel()
  const state = useStore(sender.store)
  const nearby = useStore(nearbyDisplays.store)
  const { recentDisplays } = useStore(preferencesStore)
  const { isNotificationBlocked } = useSessionEffects(state)

  const params = useLocalSearchParams()
  const name = String(params.display ?? '')
  const { serverUrl } = checkServerAddress(String(params.server ?? ''), services.allowsHttpServer)
  const target = resolveDisplay(name, serverUrl, [...nearby.displays, ...recentDisplays])
  const lookup = useDisplayLookup(state.phase === 'idle' ? serverUrl : null, name)

  if (state.phase !== 'idle') {
    return (
      <SessionScreen
        state={state}
        platform={services.senderDevice.platform}
        controls={sender}
        isNotificationBlocked={isNotificationBlocked}
        onLeave={() => {
          sender.stop()
          returnToDisplayList()
        }}
        onOpenSystemSettings={services.system.openSettings}
      />
    )
  }
  if (serverUrl && name === '') {
    return <Redirect href={{ pathname: '/name', params: { server: serverUrl } }} />
  }
  if (!isValidConnectionName(name) || !(target.serverUrl ?? target.lanUrl)) {
    return <InvalidLinkScreen onContinue={returnToDisplayList} />
  }
  const namedTarget = { ...target, connectionName: lookup?.connectionName ?? target.connectionName }
  return (
    <CodeScreen
      target={namedTarget}
      availability={lookup?.availability}
      onSubmit={(code) => void sender.start(namedTarget, code)}
      onBack={returnToDisplayList}
    />
  )
}
