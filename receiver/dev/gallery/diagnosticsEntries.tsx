import { evaluateDeviceWarnings } from '../../src/diagnostics/deviceWarnings'
import type { DiagnosticsRow } from '../../src/diagnostics/diagnosticsRows'
import { DiagnosticsView, type DiagnosticsViewProps } from '../../src/diagnostics/DiagnosticsView'
import { PinPadView, type PinPadViewProps } from '../../src/diagnostics/PinPadView'
import type { LogEntry } from '../../src/telemetry/log'
import type { GalleryEntry } from './galleryEntry'
import { ignoreAction, LONGEST_NAME, SAMPLE_NOW_MS } from './samples'

const LOG_ENTRY_SPACING_MS = 617_000

const ROWS: DiagnosticsRow[] = [
  { label: 'Name', value: 'Room 204', tone: 'success' },
  { label: 'Device ID', value: '6f1c2a9e-3b7d-4c58-9a10-d2e4f6b8c031', tone: 'success' },
  { label: 'App version', value: '1.1.0', tone: 'warning' },
  { label: 'Network', value: 'Wi-Fi · Lincoln-Staff', tone: 'success' },
  { label: 'IP address', value: '192.0.2.41', tone: 'success' },
  { label: 'Last sync', value: '12 seconds ago', tone: 'success' },
  { label: 'Subscription', value: 'Active', tone: 'success' },
  { label: 'Mirroring', value: 'Ready', tone: 'success' },
  { label: 'Signage', value: '6 of 6 files stored', tone: 'success' },
]

const FAULTY_ROWS: Record<string, Partial<DiagnosticsRow>> = {
  Name: { value: LONGEST_NAME },
  'Device ID': { value: '0d0b0d0b-0d0b-4d0b-9d0b-0d0b0d0b0d0b' },
  'Last sync': { value: '14 minutes ago · server unreachable', tone: 'error' },
  Subscription: { value: 'Past due · 3 days left', tone: 'warning' },
  Signage: { value: '4 of 6 files stored', tone: 'warning' },
}

const LOG_ENTRIES = [
  'App started: 1.1.0',
  'Mirror receiver started',
  'Realtime connected',
  'Subscription status: active',
  'Playlist changed: 6 items',
  'Media verified: 18.4 MB',
  'Website item 3 timed out after 15 s',
  'Session started: chromeos',
  'Session ended: sender_stop',
  'Sync completed in 84 ms',
].map((message, index, messages): LogEntry => ({
  message,
  level: message.includes('timed out') ? 'warn' : 'info',
  loggedAtMs: SAMPLE_NOW_MS - (messages.length - 1 - index) * LOG_ENTRY_SPACING_MS,
}))

const ALL_WARNINGS = evaluateDeviceWarnings(
  {
    isBackgroundServiceRunning: false,
    isBackgroundRestricted: true,
    canComeToFront: false,
    areNotificationsEnabled: false,
    freeStorageBytes: 0,
    usedMemoryBytes: 0,
  },
  Infinity,
).flatMap(({ message }) => message ?? [])

function createPinPadEntry(
  id: string,
  title: string,
  state: Pick<PinPadViewProps, 'digitCount' | 'problem'>,
): GalleryEntry {
  const actions = { onDigit: ignoreAction, onDelete: ignoreAction, onCancel: ignoreAction }
  return { id, title, render: () => <PinPadView isChecking={false} {...state} {...actions} /> }
}

function createDiagnosticsEntry(
  id: string,
  title: string,
  overrides: Partial<DiagnosticsViewProps>,
): GalleryEntry {
  const props: DiagnosticsViewProps = {
    rows: ROWS,
    logEntries: LOG_ENTRIES,
    warnings: [],
    requiredVersion: '1.2.0',
    notice: null,
    isConfirmingUnpair: false,
    onResync: ignoreAction,
    onSendLogs: ignoreAction,
    onOpenSettings: ignoreAction,
    onConfirmingUnpairChange: ignoreAction,
    onUnpair: ignoreAction,
    onExit: ignoreAction,
  }
  return { id, title, render: () => <DiagnosticsView {...props} {...overrides} /> }
}

export const diagnosticsEntries: GalleryEntry[] = [
  createPinPadEntry('pin-pad', 'PIN pad', { digitCount: 4, problem: null }),
  createPinPadEntry('pin-pad-locked', 'PIN pad, after five wrong tries', {
    digitCount: 0,
    problem: 'Too many wrong tries. Try again in 28 s.',
  }),
  createDiagnosticsEntry('diagnostics', 'Diagnostics', {}),
  createDiagnosticsEntry('diagnostics-warnings', 'Diagnostics, offline, with warnings', {
    rows: ROWS.map((row) => ({ ...row, ...FAULTY_ROWS[row.label] })),
    logEntries: [
      ...LOG_ENTRIES,
      {
        level: 'error',
        message: 'Sync failed: Unable to resolve host "present.example.edu"',
        loggedAtMs: SAMPLE_NOW_MS,
      },
    ],
    warnings: ALL_WARNINGS,
    notice: { outcome: 'failure', text: "Can't reach the service" },
  }),
  createDiagnosticsEntry('diagnostics-unpair', 'Diagnostics, confirming unpair', {
    isConfirmingUnpair: true,
  }),
]
