export function formatNumber(value: number): string {
  return value.toLocaleString('en')
}

/** Formats `count` with its noun, as in "1 display" and "1,200 displays". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`
}
