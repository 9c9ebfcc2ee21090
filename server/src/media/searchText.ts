/** Folds case and accents in every script. SQLite's own comparisons fold only ASCII. */
export function toSearchText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase()
}
