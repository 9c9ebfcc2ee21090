const PADDED_NUMBER_LENGTH = 10
const VERSION_PART_RANGE = 10_000

/** Removes case and accents. */
export function foldText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(/\p{M}/gu, '')
}

/** Pads numbers, so that "Room 9" sorts before "Room 10". */
export function toSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0'))
}

/** An integer that orders versions in SQL. A pre-release ranks just below its release. */
export function toVersionRank(version: string): number {
  const match = /^v?(\d+)(?:\.(\d+))?(?:\.(\d+))?(-)?/.exec(version)
  if (!match) return 0
  const [, major, minor, patch, preReleaseSeparator] = match
  const releaseRank = [major, minor, patch].reduce(
    (rank, part) => rank * VERSION_PART_RANGE + Math.min(Number(part ?? 0), VERSION_PART_RANGE - 1),
    0,
  )
  return releaseRank * 2 + (preReleaseSeparator ? 0 : 1)
}
