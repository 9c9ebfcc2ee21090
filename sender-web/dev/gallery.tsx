// Vite's dev server serves this at /dev/. `?gallery=ID` shows one entry.
import {
  createPreferencesStore,
  createSender,
  type Preferences,
  type SenderState,
} from '@hallbeam/mirror-protocol/sender'
import type { ReactElement } from 'react'
import { createRoot } from 'react-dom/client'
import {
  LONGEST_DISPLAY,
  SAMPLE_DISPLAYS,
  SAMPLE_STATES,
} from '../../packages/mirror-protocol/src/sender/dev/sampleStates'
import { App } from '../src/App'
import { createBrowserDevice } from '../src/browser/browserDevice'
import type { Environment } from '../src/browser/environment'

interface GalleryEntry {
  state?: SenderState
  environment?: Partial<Environment>
  preferences?: Partial<Preferences>
}

const SAMPLE_ENVIRONMENT: Environment = {
  serverUrl: 'https://present.example.edu',
  linkedDisplayName: '',
  platform: 'macos',
  defaultSenderName: 'Mac',
  isSecure: true,
  canCapture: true,
}

const ENTRIES: Record<string, GalleryEntry> = {
  connect: {},
  'connect-recent': { preferences: { recentDisplays: SAMPLE_DISPLAYS } },
  'connect-longest': { preferences: { recentDisplays: [LONGEST_DISPLAY, ...SAMPLE_DISPLAYS] } },
  ...Object.fromEntries(Object.entries(SAMPLE_STATES).map(([id, state]) => [id, { state }])),
  'insecure-address': { environment: { canCapture: false, isSecure: false } },
  'unsupported-browser': { environment: { canCapture: false } },
  'phone-handoff': {
    environment: { canCapture: false, platform: 'ios', linkedDisplayName: 'Room 204' },
  },
}

// The sample server does not exist, so its two public routes are answered here.
window.fetch = async (request) => {
  const isSettingsRequest = request instanceof Request && request.url.endsWith('/settings')
  return Response.json(
    isSettingsRequest
      ? { iosAppUrl: 'https://apps.example.com/hallbeam', androidAppUrl: null }
      : { connectionName: 'Room 204', availability: 'ready' },
  )
}

function renderEntry(entry: GalleryEntry): ReactElement {
  const environment = { ...SAMPLE_ENVIRONMENT, ...entry.environment }
  const preferencesStore = createPreferencesStore({
    getItem: () => JSON.stringify({ state: entry.preferences }),
    setItem: () => undefined,
    removeItem: () => undefined,
  })
  const sender = createSender(createBrowserDevice(environment), preferencesStore)
  if (entry.state) sender.store.setState(entry.state, true)
  return <App environment={environment} sender={sender} preferencesStore={preferencesStore} />
}

function renderIndex(): ReactElement {
  return (
    <ul>
      {Object.keys(ENTRIES).map((id) => (
        <li key={id}>
          <a href={`?gallery=${id}`}>{id}</a>
        </li>
      ))}
    </ul>
  )
}

const entry = ENTRIES[new URLSearchParams(location.search).get('gallery') ?? '']
createRoot(document.getElementById('root')!).render(entry ? renderEntry(entry) : renderIndex())
