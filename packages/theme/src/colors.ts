/** The TV is always dark. */
export const tvColors = {
  background: '#12201B',
  surface: '#1A2C25',
  surfaceRaised: '#243830',
  control: '#2B4037',
  footer: '#0C1713',
  border: '#2F443B',
  ovalOuter: '#192B24',
  ovalInner: '#1F352C',
  text: '#FFF9F1',
  textSecondary: '#B4C2B8',
  accent: '#E7CFA6',
  onAccent: '#12201B',
  success: '#9CCB9A',
  warning: '#F4CD7C',
  warningSurface: '#3F3016',
  error: '#FFB4A8',
  errorSurface: '#46211C',
  letterbox: '#000000',
} as const

/** Web and phone. `variables.css` holds the same values as CSS variables. */
export const lightColors = {
  background: '#F7F3EC',
  backgroundWarm: '#FFF9F1',
  surface: '#FFFFFF',
  surfaceMuted: '#FBF9F5',
  oval: '#F7EDDA',
  border: '#E8DFD3',
  borderControl: '#CFC7BB',
  text: '#25231F',
  textSecondary: '#6A655C',
  accent: '#2F5244',
  accentPressed: '#233F34',
  accentSurface: '#E6EDE7',
  onAccent: '#FFFFFF',
  success: '#2C5F32',
  successSurface: '#E4EFE2',
  warning: '#7A5200',
  warningSurface: '#FBEFD5',
  error: '#A3281C',
  errorSurface: '#FBE9E6',
  info: '#1F4E8C',
  infoSurface: '#E2EBF8',
}

export type Palette = typeof lightColors

/** The phone's dark mode, in the TV's colours. */
export const darkColors: Palette = {
  background: tvColors.background,
  backgroundWarm: tvColors.background,
  surface: tvColors.surface,
  surfaceMuted: tvColors.surfaceRaised,
  oval: tvColors.ovalOuter,
  border: tvColors.border,
  borderControl: '#4D6459',
  text: tvColors.text,
  textSecondary: tvColors.textSecondary,
  accent: tvColors.accent,
  accentPressed: '#D3B98C',
  accentSurface: tvColors.control,
  onAccent: tvColors.onAccent,
  success: tvColors.success,
  successSurface: '#203D29',
  warning: tvColors.warning,
  warningSurface: tvColors.warningSurface,
  error: tvColors.error,
  errorSurface: tvColors.errorSurface,
  info: '#A9C7F5',
  infoSurface: '#1C3048',
}

/** The alert overlay below its band. */
export const alertColors = {
  background: '#170D0C',
  border: '#463330',
  text: '#FFF9F1',
  textSecondary: '#F0E2DF',
  label: '#D0B0AA',
} as const

/** The band of an alert, by severity. A drill uses `exercise` whatever its severity. */
export const severityColors = {
  extreme: { band: '#B3171C', onBand: '#FFFFFF' },
  severe: { band: '#F2801E', onBand: '#170D0C' },
  moderate: { band: '#F7CE2E', onBand: '#170D0C' },
  minor: { band: '#1B5FC1', onBand: '#FFFFFF' },
  unknown: { band: '#585F66', onBand: '#FFFFFF' },
  exercise: { band: '#6234B0', onBand: '#FFFFFF' },
} as const
