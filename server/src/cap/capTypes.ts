import type { AlertSeverity } from '../alerts/displayAlertSchemas.js'

export const CAP_STATUSES = ['Actual', 'Exercise', 'System', 'Test', 'Draft'] as const
export const CAP_MESSAGE_TYPES = ['Alert', 'Update', 'Cancel', 'Ack', 'Error'] as const

export type CapStatus = (typeof CAP_STATUSES)[number]
export type CapMessageType = (typeof CAP_MESSAGE_TYPES)[number]

/** One `<info>` block. Texts are plain and empty when absent; times are epoch milliseconds. */
export interface CapInfo {
  language: string
  event: string
  headline: string
  instruction: string
  description: string
  severity: AlertSeverity
  /** True for the responseType AllClear and for the urgency Past. */
  isEventOver: boolean
  /** True when a `<parameter>` named `silent` has the value `true`. */
  isSilent: boolean
  effectiveAt: number | null
  expiresAt: number | null
  areas: string[]
}

export interface CapMessage {
  identifier: string
  sender: string
  sentAt: number
  status: CapStatus
  messageType: CapMessageType
  referencedIdentifiers: string[]
  infos: CapInfo[]
  /** Deviations from CAP that the parser tolerated, for the message log. */
  warnings: string[]
}

/** An Atom entry or RSS item that embeds no CAP message. */
export interface FeedEntry {
  /** Possibly relative; null when the entry has no link. */
  link: string | null
  /** Changes when the entry is modified; empty when the feed gives no date. */
  version: string
}

export interface CapDocument {
  messages: CapMessage[]
  /** One reason for each `<alert>` element that is not a usable CAP message. */
  invalidMessageReasons: string[]
  linkedEntries: FeedEntry[]
}

export type CapErrorCode =
  'malformed_xml' | 'xml_entities_forbidden' | 'not_cap' | 'invalid_cap' | 'document_too_complex'

/** A result instead of an exception, because it crosses a worker boundary. */
export type CapParseResult =
  { isValid: true; document: CapDocument } | { isValid: false; code: CapErrorCode; reason: string }

export class CapError extends Error {
  constructor(
    readonly code: CapErrorCode,
    message: string,
  ) {
    super(message)
  }
}
