import type { Alert } from '../../src/alerts/alertRules'
import { TEST_START_TIME_MS } from '../fakeClock'

export function getTestTime(offsetMs: number): string {
  return new Date(TEST_START_TIME_MS + offsetMs).toISOString()
}

/** A severe alert that never expires. Its `providerRef` and `chainId` follow its `id`. */
export function createTestAlert(overrides: Partial<Alert> = {}): Alert {
  const id = overrides.id ?? 'storm'
  return {
    id,
    providerRef: `reference-${id}`,
    chainId: `chain-${id}`,
    severity: 'severe',
    headline: 'Severe thunderstorm warning',
    instruction: 'Move indoors.',
    description: 'Large hail is possible.',
    areas: ['East County'],
    sentAt: getTestTime(0),
    expiresAt: null,
    isExercise: false,
    isSilent: false,
    ...overrides,
  }
}
