const LANGUAGE_TAGS =
  'ar bn cs cy da de el en es fa fi fr he hi ht hu id is it ja ko ms nl no pl pt ro ru sv sw th tl tr uk ur vi zh'.split(
    ' ',
  )

/** English language names by tag, in name order. `currentTag` is included even if it is unlisted. */
export function getLanguageLabels(currentTag: string): Record<string, string> {
  const displayNames = new Intl.DisplayNames('en', { type: 'language' })
  const labels = LANGUAGE_TAGS.map((tag) => [tag, displayNames.of(tag) ?? tag] as const)
  const sortedLabels = labels.toSorted(([, first], [, second]) => first.localeCompare(second))
  const labelsByTag = Object.fromEntries(sortedLabels)
  return { ...labelsByTag, [currentTag]: labelsByTag[currentTag] ?? currentTag }
}
