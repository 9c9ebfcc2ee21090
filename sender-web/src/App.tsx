import './global.css'
import type { PreferencesStore, Sender } from '@hallbeam/mirror-protocol/sender'
import type { ReactElement } from 'react'
import type { Environment } from './browser/environment'
import { Page } from './components/Page'
import { PhoneHandoffScreen } from './screens/PhoneHandoffScreen'
import { InsecureAddressScreen, UnsupportedBrowserScreen } from './screens/UnavailableScreens'
import { SharingFlow } from './SharingFlow'

export interface AppProps {
  environment: Environment
  sender: Sender
  preferencesStore: PreferencesStore
}

export function App(props: AppProps): ReactElement {
  return <Page>{renderScreen(props)}</Page>
}

function renderScreen(props: AppProps): ReactElement {
  const { canCapture, isSecure, platform, serverUrl, linkedDisplayName } = props.environment
  if (canCapture) return <SharingFlow {...props} />
  if (platform === 'ios' || platform === 'android') {
    return (
      <PhoneHandoffScreen
        platform={platform}
        link={{ serverUrl, connectionName: linkedDisplayName }}
      />
    )
  }
  return isSecure ? (
    <UnsupportedBrowserScreen serverUrl={serverUrl} />
  ) : (
    <InsecureAddressScreen serverUrl={serverUrl} />
  )
}
