import type { Schemas } from '../../api'

export const STATUS_LABELS: Record<Schemas['Display']['status'], string> = {
  idle: 'Signage',
  mirroring: 'Presenting',
  alerting: 'Showing alert',
  offline: 'Offline',
  blocked: 'Blocked',
  unpaired: 'Unpaired',
}

export const PLATFORM_LABELS: Record<Schemas['SenderPlatform'], string> = {
  ios: 'iPhone or iPad',
  macos: 'Mac',
  windows: 'Windows',
  chromeos: 'Chromebook',
  android: 'Android',
  other: 'Other',
}
