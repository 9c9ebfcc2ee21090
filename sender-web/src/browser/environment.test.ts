import { expect, test } from 'vitest'
import { identifyDevice } from './environment'

test.each([
  ['Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)', 0, 'macos'],
  ['Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)', 5, 'ios'],
  ['Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X)', 5, 'ios'],
  ['Mozilla/5.0 (Windows NT 10.0; Win64; x64)', 10, 'windows'],
  ['Mozilla/5.0 (X11; CrOS x86_64 14541.0.0)', 10, 'chromeos'],
  ['Mozilla/5.0 (Linux; Android 10; K)', 5, 'android'],
  ['Mozilla/5.0 (X11; Linux x86_64)', 0, 'other'],
])('%s with %i touch points is %s', (userAgent, maxTouchPoints, expectedPlatform) => {
  expect(identifyDevice(userAgent, maxTouchPoints).platform).toBe(expectedPlatform)
})
