import { getContrastRatio, MINIMUM_TEXT_CONTRAST } from '@hallbeam/theme'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createTemplatePalette } from './palette'

const accentColor = fc.oneof(
  fc.constantFrom(null, '#000000', '#FFFFFF', '#FFF9F1', '#12201B', '#777777'),
  fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`),
)

test.each(['light', 'dark'] as const)(
  'any accent colour stays readable in the %s theme',
  (theme) => {
    const property = fc.property(accentColor, (color) => {
      const palette = createTemplatePalette(theme, color)
      const contrastRatios = [palette.text, palette.textSecondary, palette.accentText].flatMap(
        (text) =>
          [palette.background, palette.tint, palette.tintFaint].map((area) =>
            getContrastRatio(text, area),
          ),
      )

      expect(
        Math.min(...contrastRatios, getContrastRatio(palette.onFill, palette.fill)),
      ).toBeGreaterThanOrEqual(MINIMUM_TEXT_CONTRAST)
    })

    fc.assert(property, { seed: 6, numRuns: 300 })
  },
)

test('solid areas keep the exact accent colour', () => {
  expect(createTemplatePalette('light', '#1F3A6E').fill).toBe('#1F3A6E')
})
