import { createPreferencesStore, createSender } from '@hallbeam/mirror-protocol/sender'
import { StrictMode } from 'react'
import { createRoot } from 'react-dom/client'
import { App } from './App'
import { createBrowserDevice } from './browser/browserDevice'
import { browserStorage } from './browser/browserStorage'
import { readEnvironment } from './browser/environment'

const environment = readEnvironment()
const preferencesStore = createPreferencesStore(browserStorage)
const sender = createSender(createBrowserDevice(environment), preferencesStore)

// Frees the display at once, instead of after its silence timeout.
window.addEventListener('pagehide', sender.stop)

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <App environment={environment} sender={sender} preferencesStore={preferencesStore} />
  </StrictMode>,
)
