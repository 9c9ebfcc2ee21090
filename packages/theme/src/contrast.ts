import { colord, extend } from 'colord'
import a11yPlugin from 'colord/plugins/a11y'
import mixPlugin from 'colord/plugins/mix'

/** WCAG AA for body text. */
export const MINIMUM_TEXT_CONTRAST = 4.5
const LIGHTNESS_STEP = 0.02

extend([a11yPlugin, mixPlugin])

export function getContrastRatio(foreground: string, background: string): number {
  return colord(foreground).contrast(background)
}

/** Blends `ratio` (0 to 1) of `tint` into `base`. */
export function mixColors(base: string, tint: string, ratio: number): string {
  return colord(base).mix(tint, ratio).toHex()
}

/** Returns `color`, lightened or darkened until it is readable as text on `background`. */
export function getReadableColor(color: string, background: string): string {
  const isBackgroundDark =
    getContrastRatio('#FFFFFF', background) > getContrastRatio('#000000', background)
  const step = isBackgroundDark ? LIGHTNESS_STEP : -LIGHTNESS_STEP
  for (let offset = 0; Math.abs(offset) < 1; offset += step) {
    const candidate = colord(color).lighten(offset).toHex()
    if (getContrastRatio(candidate, background) >= MINIMUM_TEXT_CONTRAST) return candidate
  }
  return isBackgroundDark ? '#ffffff' : '#000000'
}
