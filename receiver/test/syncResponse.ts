import type { SyncResponse } from '../src/root/featureContext'
import { TEST_START_TIME_MS } from './fakeClock'

export type SyncResponseOverrides = Partial<Omit<SyncResponse, 'display' | 'settings'>> & {
  display?: Partial<SyncResponse['display']>
  settings?: Partial<SyncResponse['settings']>
}

export function createSyncResponse(overrides: SyncResponseOverrides = {}): SyncResponse {
  return {
    playlist: null,
    media: [],
    activeAlerts: [],
    serverTime: new Date(TEST_START_TIME_MS).toISOString(),
    ...overrides,
    display: {
      id: '0b8f6f0e-5a53-4c0a-9d0e-3f1f6c1d2a04',
      name: 'Room 204',
      connectionName: 'Room 204',
      location: 'Science Building',
      wifiName: null,
      timeZone: 'UTC',
      showFooter: true,
      allowTakeover: false,
      mirroringMode: 'code',
      ...overrides.display,
    },
    settings: {
      organizationName: 'Example School',
      accentColor: null,
      logoMediaId: null,
      minimumAppVersion: null,
      publicUrl: 'https://present.example.edu',
      adminPin: {
        salt: '00112233445566778899aabbccddeeff',
        hash: 'ab'.repeat(32),
        iterationCount: 10,
      },
      ...overrides.settings,
    },
  }
}
