import type { SenderPlatform } from '@hallbeam/mirror-protocol'
import { parseDisplayLink } from '@hallbeam/mirror-protocol/sender'

/** In order: Android and ChromeOS also name Linux, and iOS also names Mac OS X. */
const DEVICE_PATTERNS = [
  { pattern: /iPhone/, platform: 'ios', defaultSenderName: 'iPhone' },
  { pattern: /iPad/, platform: 'ios', defaultSenderName: 'iPad' },
  { pattern: /Android/, platform: 'android', defaultSenderName: 'Android device' },
  { pattern: /CrOS/, platform: 'chromeos', defaultSenderName: 'Chromebook' },
  { pattern: /Macintosh/, platform: 'macos', defaultSenderName: 'Mac' },
  { pattern: /Windows/, platform: 'windows', defaultSenderName: 'Windows PC' },
] as const

export interface Environment {
  serverUrl: string
  /** The display named by the QR code that opened the page, or empty. */
  linkedDisplayName: string
  platform: SenderPlatform
  defaultSenderName: string
  isSecure: boolean
  canCapture: boolean
}

export function identifyDevice(
  userAgent: string,
  maxTouchPoints: number,
): Pick<Environment, 'platform' | 'defaultSenderName'> {
  // Safari on iPad sends a Mac's user agent, but no Mac has a touch screen.
  const agent = maxTouchPoints > 1 ? userAgent.replace('Macintosh', 'iPad') : userAgent
  const { platform = 'other', defaultSenderName = 'Computer' } =
    DEVICE_PATTERNS.find(({ pattern }) => pattern.test(agent)) ?? {}
  return { platform, defaultSenderName }
}

export function readEnvironment(): Environment {
  return {
    ...identifyDevice(navigator.userAgent, navigator.maxTouchPoints),
    serverUrl: location.origin,
    linkedDisplayName: parseDisplayLink(location.href)?.connectionName ?? '',
    isSecure: window.isSecureContext,
    canCapture:
      typeof navigator.mediaDevices?.getDisplayMedia === 'function' &&
      typeof RTCPeerConnection === 'function',
  }
}
