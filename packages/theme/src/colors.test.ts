import { readFileSync } from 'node:fs'
import { describe, expect, test } from 'vitest'
import { alertColors, darkColors, lightColors, severityColors, tvColors } from './colors'
import { getContrastRatio, MINIMUM_TEXT_CONTRAST } from './contrast'

function listPairs(palette, foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ palette, foreground, background })),
  )
}

function listPalettePairs(palette) {
  const tones = ['accent', 'success', 'warning', 'error', 'info']
  return [
    ...listPairs(
      palette,
      ['text', 'textSecondary', ...tones],
      ['background', 'backgroundWarm', 'surface', 'surfaceMuted', 'oval'],
    ),
    ...listPairs(palette, ['onAccent'], ['accent', 'accentPressed']),
    ...tones.flatMap((tone) => listPairs(palette, [tone, 'text'], [`${tone}Surface`])),
  ]
}

const PAIRS_BY_PALETTE = {
  light: listPalettePairs(lightColors),
  dark: listPalettePairs(darkColors),
  tv: listPairs(
    tvColors,
    ['text', 'textSecondary', 'accent', 'success', 'warning', 'error'],
    ['background', 'surface', 'surfaceRaised', 'control', 'footer', 'ovalInner'],
  ),
  alert: listPairs(alertColors, ['text', 'textSecondary', 'label'], ['background']),
  severity: Object.values(severityColors).flatMap((band) => listPairs(band, ['onBand'], ['band'])),
}

describe('colours', () => {
  test.each(Object.entries(PAIRS_BY_PALETTE))('the %s palette meets WCAG AA', (_name, pairs) => {
    const failingPairs = pairs.filter(
      ({ palette, foreground, background }) =>
        getContrastRatio(palette[foreground], palette[background]) < MINIMUM_TEXT_CONTRAST,
    )

    expect(failingPairs).toEqual([])
  })

  test('the CSS variables equal the light palette', () => {
    const styleSheet = readFileSync(new URL('variables.css', import.meta.url), 'utf8')

    for (const [name, value] of Object.entries(lightColors)) {
      const variableName = name.replace(/[A-Z]/g, '-$&')
      expect(styleSheet).toContain(`--color-${variableName}: ${value};`.toLowerCase())
    }
  })
})
