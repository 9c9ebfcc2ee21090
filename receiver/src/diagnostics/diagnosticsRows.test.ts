import { TEST_START_TIME_MS } from '../../test/fakeClock'
import { createSyncResponse } from '../../test/syncResponse'
import { isUpdateRequired, listDiagnosticsRows, type DiagnosticsSources } from './diagnosticsRows'

const DAY_MS = 86_400_000

const SOURCES: DiagnosticsSources = {
  appVersion: '1.0.0',
  nowMs: TEST_START_TIME_MS,
  device: {
    deviceId: 'device-1',
    network: { type: 'wifi', wifiName: 'Staff', ipAddress: '192.0.2.41' },
  },
  sync: {
    response: createSyncResponse(),
    lastSyncAtMs: TEST_START_TIME_MS - 12_000,
    isSocketConnected: true,
    isServerReachable: true,
  },
  subscription: { status: 'active', changedAt: new Date(0).toISOString() },
  status: {
    activeAlertIds: [],
    presenterName: null,
    mirroringCode: '4827',
    lanUrl: 'http://192.0.2.41:8000',
    nowPlaying: null,
    storedFileCount: 0,
    totalFileCount: 0,
  },
}

function getRow(label: string, overrides: Partial<DiagnosticsSources>) {
  return listDiagnosticsRows({ ...SOURCES, ...overrides }).find((row) => row.label === label)
}

test('a healthy display lists every field', () => {
  expect(listDiagnosticsRows(SOURCES).map(({ label, value }) => `${label}: ${value}`)).toEqual([
    'Name: Room 204',
    'Device ID: device-1',
    'App version: 1.0.0',
    'Network: Wi-Fi · Staff',
    'IP address: 192.0.2.41',
    'Last sync: 12 seconds ago',
    'Subscription: Active',
    'Mirroring: Ready',
    'Signage: No playlist',
  ])
})

test('a past due subscription shows the days of service left', () => {
  const changedAt = new Date(TEST_START_TIME_MS - 4 * DAY_MS).toISOString()

  expect(getRow('Subscription', { subscription: { status: 'past_due', changedAt } })).toMatchObject(
    {
      value: 'Past due · 3 days left',
      tone: 'warning',
    },
  )
})

test('an unreachable server is named beside the last sync', () => {
  const sync = { ...SOURCES.sync, isSocketConnected: false, isServerReachable: false }

  expect(getRow('Last sync', { sync })?.value).toBe('12 seconds ago · server unreachable')
})

test.each([
  ['1.9.0', '1.10.0', true],
  ['1.10.0', '1.10.0', false],
  ['1.0.0', null, false],
  ['1.0.0', 'latest', false],
])('version %s with minimum %s needs an update: %s', (version, minimum, expected) => {
  expect(isUpdateRequired(version, minimum)).toBe(expected)
})
