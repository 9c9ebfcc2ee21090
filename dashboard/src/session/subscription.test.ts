import { expect, test } from 'vitest'
import { describeSubscription } from './subscription'

const PAST_DUE = { status: 'past_due', changedAt: '2027-01-01T00:00:00Z' } as const

test('a past-due subscription warns with the days of grace left', () => {
  const { tone, explanation } = describeSubscription({ ...PAST_DUE, graceDaysLeft: 1 })

  expect(tone).toBe('warning')
  expect(explanation).toContain('1 day of grace left')
})

test('a past-due subscription with no grace left says that displays have stopped', () => {
  const { tone, explanation } = describeSubscription({ ...PAST_DUE, graceDaysLeft: 0 })

  expect(tone).toBe('error')
  expect(explanation).toContain('have stopped')
})
