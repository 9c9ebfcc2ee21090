const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  date: { weekday: 'long', month: 'long', day: 'numeric' },
  shortDate: { month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

type FormatName = keyof typeof FORMAT_OPTIONS

const formatters = new Map<string, Intl.DateTimeFormat>()

function createFormatter(formatName: FormatName, timeZone: string | null): Intl.DateTimeFormat {
  const options = FORMAT_OPTIONS[formatName]
  try {
    return new Intl.DateTimeFormat('en-US', timeZone ? { ...options, timeZone } : options)
  } catch {
    // An old TV's time zone database may lack the name.
    return new Intl.DateTimeFormat('en-US', options)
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
  return formatter.format(epochMs)
}
