import { compare, validate } from 'compare-versions'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import type { Tone } from '../components/StatusDot'
import type { NetworkDetails } from '../platform/networkMonitor'
import type { DeviceState } from '../root/core'
import type { SyncState } from '../root/featureContext'
import type { FeatureStatus } from '../root/featureStatus'
import { getRemainingServiceMs } from '../subscription/subscriptionRules'
import type { Subscription } from '../subscription/subscriptionStatus'

const NETWORK_NAMES: Record<NetworkDetails['type'], string> = {
  wifi: 'Wi-Fi',
  ethernet: 'Ethernet',
  other: 'Connected',
  none: 'Not connected',
}

export interface DiagnosticsRow {
  label: string
  value: string
  tone: Tone
}

export interface DiagnosticsSources {
  appVersion: string
  nowMs: number
  device: Pick<DeviceState, 'deviceId' | 'network'>
  sync: SyncState
  subscription: Subscription | null
  status: FeatureStatus
}

type RowContent = [value: string, tone: Tone]

export function isUpdateRequired(appVersion: string, minimumVersion: string | null): boolean {
  if (!minimumVersion || !validate(minimumVersion) || !validate(appVersion)) return false
  return compare(appVersion, minimumVersion, '<')
}

function describeNetwork({ device: { network }, sync }: DiagnosticsSources): RowContent {
  if (!network) return ['Unknown', 'warning']
  const wifiName = network.type === 'wifi' && (network.wifiName ?? sync.response?.display.wifiName)
  const value = [NETWORK_NAMES[network.type], wifiName].filter(Boolean).join(' · ')
  return [value, network.type === 'none' ? 'error' : 'success']
}

function describeSync({ sync, nowMs }: DiagnosticsSources): RowContent {
  if (sync.lastSyncAtMs === null) return ['Never', 'error']
  const age = `${formatDistanceStrict(Math.min(sync.lastSyncAtMs, nowMs), nowMs)} ago`
  if (!sync.isServerReachable) return [`${age} · server unreachable`, 'error']
  return sync.isSocketConnected ? [age, 'success'] : [`${age} · checking every 30 s`, 'warning']
}

function describeSubscription({ subscription, nowMs }: DiagnosticsSources): RowContent {
  if (!subscription) return ['Not checked yet', 'warning']
  if (subscription.status === 'active') return ['Active', 'success']
  if (subscription.status === 'trialing') return ['Trial', 'success']
  if (subscription.status === 'canceled') return ['Canceled', 'error']
  const remainingMs = getRemainingServiceMs(subscription, nowMs)
  if (remainingMs <= 0) return ['Past due · service stopped', 'error']
  return [`Past due · ${formatDistanceStrict(remainingMs, 0)} left`, 'warning']
}

function describeMirroring({ status, sync }: DiagnosticsSources): RowContent {
  if (sync.response?.display.mirroringMode === 'disabled') return ['Turned off', 'success']
  if (status.mirroringCode === null) return ['Not running', 'error']
  if (status.presenterName !== null) return ['Presenting', 'success']
  return status.lanUrl ? ['Ready', 'success'] : ['Ready · only through the server', 'warning']
}

function describeSignage({ status, sync }: DiagnosticsSources): RowContent {
  const { storedFileCount, totalFileCount } = status
  if (!sync.response) return ['Unknown', 'warning']
  if (!sync.response.playlist) return ['No playlist', 'success']
  if (totalFileCount === 0) return ['No files needed', 'success']
  const value = `${storedFileCount} of ${totalFileCount} ${totalFileCount === 1 ? 'file' : 'files'} stored`
  return [value, storedFileCount < totalFileCount ? 'warning' : 'success']
}

export function listDiagnosticsRows(sources: DiagnosticsSources): DiagnosticsRow[] {
  const { appVersion, device } = sources
  const { response } = sources.sync
  const isOutdated = isUpdateRequired(appVersion, response?.settings.minimumAppVersion ?? null)
  const ipAddress = device.network?.ipAddress
  const contents: Record<string, RowContent> = {
    Name: response ? [response.display.name, 'success'] : ['Unknown', 'warning'],
    'Device ID': [device.deviceId, 'success'],
    'App version': [appVersion, isOutdated ? 'warning' : 'success'],
    Network: describeNetwork(sources),
    'IP address': ipAddress ? [ipAddress, 'success'] : ['None', 'warning'],
    'Last sync': describeSync(sources),
    Subscription: describeSubscription(sources),
    Mirroring: describeMirroring(sources),
    Signage: describeSignage(sources),
  }
  return Object.entries(contents).map(([label, [value, tone]]) => ({ label, value, tone }))
}
