const MAX_LISTED_NAME_COUNT = 3

const listFormat = new Intl.ListFormat('en-GB')

/** Quotes and joins the first names for a message: `“Lobby”, “Gym”, “Library” and 4 more`. */
export function formatNames(items: readonly { name: string | null }[]): string {
  const listedNames = items.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => `“${name}”`)
  const omittedCount = items.length - listedNames.length
  return listFormat.format(
    omittedCount > 0 ? [...listedNames, `${omittedCount} more`] : listedNames,
  )
}
