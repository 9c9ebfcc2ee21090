function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase()
}

/** True when `text` contains every word of `search`, whatever their case and accents. */
export function matchesSearch(text: string, search: string): boolean {
  const foldedText = foldText(text)
  return foldText(search)
    .split(/\s+/)
    .every((word) => foldedText.includes(word))
}
