export interface RetryPolicy {
  initialDelayMs: number
  maximumDelayMs: number
}

/**
 * Exponential backoff for the zero-based `attemptIndex`. The delay is drawn from the upper half of
 * the range, so that a fleet that failed together does not retry together.
 */
export function getRetryDelayMs(
  policy: RetryPolicy,
  attemptIndex: number,
  getRandom: () => number = Math.random,
): number {
  const upperBoundMs = Math.min(policy.maximumDelayMs, policy.initialDelayMs * 2 ** attemptIndex)
  return Math.round((upperBoundMs * (1 + getRandom())) / 2)
}
