const MAX_LISTED_NAME_COUNT = 3

const listFormat = new Intl.ListFormat('en')

/** Quotes and joins the first names for a message: `“Lobby”, “Gym”, “Library”, and 4 more`. */
export function listNames(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).map((name) => `“${name}”`)
  const omittedCount = names.length - listedNames.length
  return listFormat.format(
    omittedCount > 0 ? [...listedNames, `${omittedCount} more`] : listedNames,
  )
}
