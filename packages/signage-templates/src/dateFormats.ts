const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  date: { weekday: 'long', month: 'long', day: 'numeric' },
  shortDate: { month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

type FormatName = keyof typeof FORMAT_OPTIONS

export interface DateSettings {
  /** A BCP 47 language tag. */
  locale: string
  /** Null follows the convention of `locale`. */
  uses24HourClock: boolean | null
}

const DEFAULT_SETTINGS: DateSettings = { locale: 'en-US', uses24HourClock: null }

let settings = DEFAULT_SETTINGS
const formatters = new Map<string, Intl.DateTimeFormat>()

/** Applies to every later `formatInTimeZone` call. */
export function setDateSettings(newSettings: DateSettings): void {
  settings = newSettings
  formatters.clear()
}

function createFormatter(formatName: FormatName, timeZone: string | null): Intl.DateTimeFormat {
  const { locale, uses24HourClock } = settings
  const options: Intl.DateTimeFormatOptions = { ...FORMAT_OPTIONS[formatName] }
  if (uses24HourClock !== null) options.hourCycle = uses24HourClock ? 'h23' : 'h12'
  try {
    return new Intl.DateTimeFormat(locale, timeZone ? { ...options, timeZone } : options)
  } catch {
    // An old TV's time zone database may lack the name, or its Intl may reject the language tag.
    return timeZone
      ? createFormatter(formatName, null)
      : new Intl.DateTimeFormat(DEFAULT_SETTINGS.locale, options)
  }
}

/**
 * Formats `epochMs` in `timeZone` (null: the device's). It uses Intl directly, because
 * @date-fns/tz needs the `longOffset` zone name, which Hermes lacks.
 */
export function formatInTimeZone(
  epochMs: number,
  formatName: FormatName,
  timeZone: string | null,
): string {
  const cacheKey = `${formatName} ${timeZone}`
  const formatter = formatters.get(cacheKey) ?? createFormatter(formatName, timeZone)
  formatters.set(cacheKey, formatter)
  const text = formatter.format(epochMs)
  // Hermes on Android asks ICU for hours 1 to 24, even with `h23`.
  return formatName === 'time' ? text.replace(/^24/, '00') : text
}
