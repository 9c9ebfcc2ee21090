import { expect, test } from 'vitest'
import { SENDER_PLATFORMS } from '../../whip'
import { SAMPLE_STATES } from '../dev/sampleStates'
import { TARGET } from '../test/testSender'
import { formatElapsedTime } from './labels'
import { getOutcomeNotice, OUTCOMES } from './outcomeNotices'
import { getPresentationNotice } from './sessionNotices'

const ENDED_STATE = { phase: 'ended', target: TARGET } as const

test.each(SENDER_PLATFORMS)(
  'every outcome has a title and a next step of its own on %s',
  (platform) => {
    const notices = OUTCOMES.map((outcome) =>
      getOutcomeNotice({ ...ENDED_STATE, outcome }, platform),
    )

    expect(new Set(notices.map((notice) => notice.title)).size).toBe(OUTCOMES.length)
    expect(new Set(notices.map((notice) => notice.message)).size).toBe(OUTCOMES.length)
  },
)

test('a rate limit says how long to wait', () => {
  const state = { ...ENDED_STATE, outcome: 'rate_limited', retryAfterSeconds: 1 } as const

  expect(getOutcomeNotice(state, 'windows').message).toContain('Wait 1 second,')
})

test('an alert outranks everything else about a presentation', () => {
  const { presentation } = SAMPLE_STATES['presenting-covered']

  const notice = getPresentationNotice(
    { ...presentation, isPaused: true, isReconnecting: true },
    'Gym',
  )

  expect(notice.title).toBe('An alert is covering your screen')
})

test.each([
  [-500, '0:00'],
  [754_000, '12:34'],
  [3_605_000, '1:00:05'],
])('%i ms reads as %s', (elapsedMs, expectedText) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expectedText)
})
