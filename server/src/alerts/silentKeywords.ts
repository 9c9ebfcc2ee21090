import { getStatement, type Database } from '../platform/database.js'
import type { AlertMessage } from './alertSchemas.js'

const DEFAULT_SILENT_KEYWORDS = ['lockdown', 'active shooter', 'intruder']

export function getSilentKeywords(database: Database, organizationId: string): string[] {
  const row = getStatement<{ keywords: string }>(
    database,
    'SELECT silent_keywords AS keywords FROM alert_settings WHERE organization_id = ?',
  ).get(organizationId)
  return row ? (JSON.parse(row.keywords) as string[]) : DEFAULT_SILENT_KEYWORDS
}

export function saveSilentKeywords(
  database: Database,
  organizationId: string,
  keywords: string[],
): void {
  getStatement(
    database,
    'INSERT OR REPLACE INTO alert_settings (organization_id, silent_keywords) VALUES (?, ?)',
  ).run(organizationId, JSON.stringify(keywords))
}

export function hasSilentKeyword(
  message: Pick<AlertMessage, 'headline' | 'instruction' | 'description'>,
  keywords: string[],
): boolean {
  return containsSilentKeyword(
    [message.headline, message.instruction, message.description],
    keywords,
  )
}

/**
 * Ignores case, accents, spacing and punctuation. A match that spans words must begin at the start
 * of one, so "LOCK-DOWN" matches "lockdown" and "block downtown" does not.
 */
export function containsSilentKeyword(texts: string[], keywords: string[]): boolean {
  const normalizedText = normalizeWords(texts.join(' '))
  return keywords.some((keyword) => {
    const characters = [...normalizeWords(keyword).replaceAll(' ', '')]
    if (characters.length === 0) return false
    return new RegExp(`${characters.join('')}|(?:^| )${characters.join(' ?')}`).test(normalizedText)
  })
}

/** Leaves only letters, digits and single spaces, none of which is special in a RegExp. */
function normalizeWords(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
}
