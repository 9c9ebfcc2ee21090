import type { Schemas } from '@hallbeam/api-client'

export type WhipRefusalCode = Schemas['WhipRefusalCode']
export type WhipRefusal = Schemas['WhipRefusal']
export type WhipRequest = Schemas['WhipRequest']
export type WhipResponse = Schemas['WhipResponse']
export type IceServer = Schemas['IceServer']

export const SDP_CONTENT_TYPE = 'application/sdp'
export const ICE_FRAGMENT_CONTENT_TYPE = 'application/trickle-ice-sdpfrag'

export const MIRRORING_CODE_LENGTH = 4
export const MAX_SENDER_NAME_LENGTH = 40
export const SENDER_PLATFORMS = ['ios', 'macos', 'windows', 'chromeos', 'android', 'other'] as const
export type SenderPlatform = (typeof SENDER_PLATFORMS)[number]

/** How long a display holds a POST while its takeover or approval prompt is open. */
export const PROMPT_TIMEOUT_MS = 15_000
/** A display ends a session that has received no packet for this long. */
export const SILENCE_TIMEOUT_MS = 10_000
/** A display drops an admitted sender that has delivered no video frame after this long. */
export const FIRST_FRAME_TIMEOUT_MS = 15_000

export const LAN_PORT = 47_204
/** Instances carry the TXT keys `name` (the connection name) and `server` (the public URL). */
export const DNS_SD_SERVICE_TYPE = '_hallbeam._tcp'

export function getWhipEndpointPath(connectionName: string): string {
  return `/whip/${encodeURIComponent(normalizeConnectionName(connectionName))}`
}

/** Returns the key by which names match: case, accents, spaces and punctuation are dropped. */
export function normalizeConnectionName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
}
