import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible'
import { SECOND_MS } from './clock.js'
import { ApiError } from './errors.js'

interface RateLimitOptions {
  limit: number
  windowSeconds: number
  message?: string
}

export interface RateLimit {
  /** Counts one attempt, and rejects with a 429 `rate_limited` when `key` is over the limit. */
  consume(key: string): Promise<void>
  /** Takes back one attempt, for limits that count only failures. */
  refund(key: string): Promise<void>
}

export function createRateLimit({
  limit,
  windowSeconds,
  message = 'Too many requests. Try again in a moment.',
}: RateLimitOptions): RateLimit {
  const limiter = new RateLimiterMemory({ points: limit, duration: windowSeconds })
  return {
    async consume(key) {
      try {
        await limiter.consume(key)
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection
        const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / SECOND_MS)
        throw new ApiError(429, 'rate_limited', message, { retryAfterSeconds })
      }
    },
    async refund(key) {
      await limiter.reward(key)
    },
  }
}
