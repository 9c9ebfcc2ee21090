import type { Schemas } from '../../../api'
import type { Tone } from '../../../components'

type Outcome = Schemas['AlertMessageOutcome']

export const OUTCOMES: Record<Outcome, { label: string; tone: Tone }> = {
  shown: { label: 'Shown', tone: 'success' },
  updated: { label: 'Updated', tone: 'success' },
  scheduled: { label: 'Scheduled', tone: 'info' },
  cancellation: { label: 'Cancellation', tone: 'info' },
  left_feed: { label: 'Left the feed', tone: 'info' },
  filtered: { label: 'Filtered out', tone: 'warning' },
  duplicate: { label: 'Duplicate', tone: 'neutral' },
  superseded: { label: 'Out of date', tone: 'neutral' },
  ignored: { label: 'No effect', tone: 'neutral' },
  rejected: { label: 'Refused', tone: 'error' },
  poll_failed: { label: 'Check failed', tone: 'error' },
}

export function isOutcome(value: string): value is Outcome {
  return Object.hasOwn(OUTCOMES, value)
}
