import type { FailureCause } from '../../src/pairing/failureCause'
import { PairingView, type PairingViewProps } from '../../src/pairing/PairingView'
import { ServerAddressView } from '../../src/pairing/ServerAddressView'
import { StartupView } from '../../src/startup/StartupView'
import type { GalleryEntry } from './galleryEntry'
import { ignoreAction, LONG_HOST } from './samples'

const FAILURE_CAUSES: FailureCause[] = [
  'no_network',
  'dns',
  'certificate',
  'clock',
  'interception',
  'server',
  'unknown',
]

function createPairingEntry(
  id: string,
  title: string,
  overrides: Partial<PairingViewProps>,
): GalleryEntry {
  const props: PairingViewProps = {
    serverUrl: 'https://present.example.edu',
    model: 'Google TV Streamer',
    code: 'K7MP4X',
    remainingMs: 504_000,
    failureCause: null,
    wasRemoved: false,
    onChangeServer: ignoreAction,
    onOpenSettings: ignoreAction,
  }
  return { id, title, render: () => <PairingView {...props} {...overrides} /> }
}

export const pairingEntries: GalleryEntry[] = [
  { id: 'startup', title: 'Startup', render: () => <StartupView isRetrying={false} /> },
  { id: 'startup-offline', title: 'Startup, offline', render: () => <StartupView isRetrying /> },
  createPairingEntry('pairing', 'Pairing', {}),
  createPairingEntry('pairing-loading', 'Pairing, before the first code', { code: null }),
  createPairingEntry('pairing-managed', 'Pairing, with a managed server address', {
    onChangeServer: undefined,
  }),
  createPairingEntry('pairing-removed-longest', 'Pairing after removal, longest text', {
    wasRemoved: true,
    code: 'WMWMWM',
    serverUrl: `https://${LONG_HOST}`,
    model: 'Professional Commercial Signage Display 4K UHD 86-inch (2026)',
  }),
  ...FAILURE_CAUSES.map((failureCause) =>
    createPairingEntry(
      `pairing-error-${failureCause.replace('_', '-')}`,
      `Pairing, failure: ${failureCause}`,
      { failureCause },
    ),
  ),
  {
    id: 'server-address',
    title: 'Server address',
    render: () => <ServerAddressView initialAddress="" problem={null} onSubmit={ignoreAction} />,
  },
  {
    id: 'server-address-error',
    title: 'Server address, refused',
    render: () => (
      <ServerAddressView
        initialAddress="http://present.example.edu"
        problem="The address must start with https://, so that the connection is encrypted."
        onSubmit={ignoreAction}
        onCancel={ignoreAction}
      />
    ),
  },
]
