import { ApiError, UNEXPECTED_RESPONSE_CODE } from '@hallbeam/api-client'
import type { EndReason } from '../channelMessages'
import type { WhipRefusal, WhipRefusalCode } from '../whip'

/** The refusals that a presenter can act on. Any other is reported as `error`. */
const ACTIONABLE_REFUSALS = [
  'rate_limited',
  'display_not_found',
  'display_offline',
  'display_busy',
  'mirroring_disabled',
  'subscription_inactive',
  'alert_active',
  'prompt_declined',
  'prompt_timeout',
  'prompt_cooldown',
] as const satisfies WhipRefusalCode[]

/** Why an attempt to present is over. */
export type Outcome =
  | (typeof ACTIONABLE_REFUSALS)[number]
  | EndReason
  | 'capture_denied'
  | 'capture_blocked'
  | 'capture_failed'
  | 'server_unreachable'
  | 'no_network_path'
  | 'no_picture'

export class SenderError extends Error {
  readonly outcome: Outcome

  constructor(outcome: Outcome, cause?: unknown) {
    super(`Presenting failed with outcome ${outcome}.`, { cause })
    this.name = 'SenderError'
    this.outcome = outcome
  }
}

export function getOutcome(error: unknown): Outcome {
  if (error instanceof SenderError) return error.outcome
  if (!(error instanceof ApiError)) return 'error'
  // A proxy or a captive portal answered in the server's stead.
  if (error.code === UNEXPECTED_RESPONSE_CODE) return 'server_unreachable'
  return ACTIONABLE_REFUSALS.find((code) => code === error.code) ?? 'error'
}

export function getRefusalDetails(error: unknown): NonNullable<WhipRefusal['error']['details']> {
  return (error instanceof ApiError && (error.details as WhipRefusal['error']['details'])) || {}
}
