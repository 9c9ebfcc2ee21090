import { setTimeout as delay } from 'node:timers/promises'

const POLL_INTERVAL_MS = 25
const DEFAULT_TIMEOUT_MS = 60_000

/** Polls `condition` until it is true. For code that runs outside a test's `expect.poll`. */
export async function waitUntil(
  description: string,
  condition: () => boolean | Promise<boolean>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs
  while (!(await condition())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`)
    }
    await delay(POLL_INTERVAL_MS)
  }
}
