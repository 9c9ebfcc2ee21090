import type { Schemas } from '@hallbeam/api-client'
import {
  getContrastRatio,
  getReadableColor,
  lightColors,
  mixColors,
  tvColors,
} from '@hallbeam/theme'

/** Contrast of a tinted shape against the background: visible, but behind the text. */
const TINT_CONTRAST = 1.14
const TINT_RATIO_STEP = 0.02
const MAXIMUM_TINT_RATIO = 0.5
/** Below this contrast against the background, the accent cannot outline a shape. */
const MINIMUM_FILL_CONTRAST = 1.15

const BASE_COLORS = {
  light: {
    background: lightColors.backgroundWarm,
    text: tvColors.surface,
    textSecondary: lightColors.textSecondary,
  },
  dark: {
    background: tvColors.background,
    text: tvColors.text,
    textSecondary: tvColors.textSecondary,
  },
}

export interface TemplatePalette {
  isDark: boolean
  background: string
  /** Ovals and cards. Every text colour is readable on it and on `background`. */
  tint: string
  tintFaint: string
  divider: string
  text: string
  textSecondary: string
  accentText: string
  /** The organization's colour as a solid area, with `onFill` as its text colour. */
  fill: string
  onFill: string
}

/** A pastel of `fill`. It starts from white, because the cream background turns cool hues grey. */
function createLightTint(fill: string): string {
  let tint = lightColors.surface
  for (let ratio = TINT_RATIO_STEP; ratio <= MAXIMUM_TINT_RATIO; ratio += TINT_RATIO_STEP) {
    tint = mixColors(lightColors.surface, fill, ratio)
    if (getContrastRatio(tint, BASE_COLORS.light.background) >= TINT_CONTRAST) break
  }
  return tint
}

/** Derives a palette that meets WCAG AA from any `accentColor`. */
export function createTemplatePalette(
  theme: Schemas['TemplateTheme'],
  accentColor: string | null,
): TemplatePalette {
  const { background, text, textSecondary } = BASE_COLORS[theme]
  const accent = accentColor ?? tvColors.accent
  const isAccentVisible = getContrastRatio(accent, background) >= MINIMUM_FILL_CONTRAST
  const fill = isAccentVisible ? accent : getReadableColor(accent, background)
  // Most colours turn muddy when mixed into the dark green, so its shapes stay green.
  const tint = theme === 'light' ? createLightTint(fill) : tvColors.ovalInner
  const isTextClearerOnFill = getContrastRatio(text, fill) > getContrastRatio(background, fill)

  return {
    isDark: theme === 'dark',
    background,
    tint,
    tintFaint: mixColors(background, tint, 0.5),
    divider: mixColors(tint, text, 0.1),
    text,
    textSecondary: getReadableColor(textSecondary, tint),
    accentText: getReadableColor(accent, tint),
    fill,
    onFill: getReadableColor(isTextClearerOnFill ? text : background, fill),
  }
}
