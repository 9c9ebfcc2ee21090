import fc from 'fast-check'
import { expect, test } from 'vitest'
import { getContrastRatio, getReadableColor, MINIMUM_TEXT_CONTRAST } from './contrast'

const hexColor = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`)

test('a readable colour is left unchanged', () => {
  expect(getReadableColor('#2f5244', '#ffffff')).toBe('#2f5244')
})

test('any colour becomes readable on any background', () => {
  const property = fc.property(hexColor, hexColor, (color, background) => {
    const contrastRatio = getContrastRatio(getReadableColor(color, background), background)
    expect(contrastRatio).toBeGreaterThanOrEqual(MINIMUM_TEXT_CONTRAST)
  })

  fc.assert(property, { seed: 1, numRuns: 300 })
})
