const listFormat = new Intl.ListFormat('en-GB')

/** Names the fields that `update` changes, such as "name and location". Empty when none. */
export function describeChanges<Update extends object>(
  current: { [Field in keyof Update]?: unknown },
  update: Update,
  labels: Record<keyof Update, string>,
): string {
  const changedFields = (Object.keys(labels) as (keyof Update)[]).filter(
    (field) =>
      update[field] !== undefined &&
      JSON.stringify(update[field]) !== JSON.stringify(current[field]),
  )
  return listFormat.format(changedFields.map((field) => labels[field]))
}
