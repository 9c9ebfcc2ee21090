import { expect, it } from 'vitest'
import { containsSilentKeyword } from './silentKeywords.js'

const KEYWORDS = ['lockdown', 'active shooter', 'confinement immédiat', '不審者', '(.*)']

it.each([
  'LOCKDOWN!',
  'Lock down now',
  'lock-down',
  'L O C K D O W N',
  'CampusLockdown',
  'ActiveShooter',
  'Active\u00a0\n shooters',
  'CONFINEMENT IMMEDIAT',
  '校内に不審者がいます',
])('matches %j', (text) => {
  expect(containsSilentKeyword(['Notice', text], KEYWORDS)).toBe(true)
})

it.each(['Tornado warning', 'Floods block downtown roads'])('does not match %j', (text) => {
  expect(containsSilentKeyword([text], KEYWORDS)).toBe(false)
})
