import { createHash } from 'node:crypto'
import { containsSilentKeyword } from '../alerts/silentKeywords.js'
import type { CapMessage } from '../cap/capTypes.js'
import { interpretCapMessage, type CapInterpretation } from '../cap/interpretCapMessage.js'
import { createLedgerEntry } from '../cap/messageLifecycle.js'
import type { Database } from '../platform/database.js'
import { insertMessage, renewKnownMessage } from './ledgerRepository.js'
import type { StoredProvider } from './providerRepository.js'

const PROVIDER_REF_LENGTH = 22

/** The constants of one ingestion transaction. */
export interface IngestionScope {
  database: Database
  provider: StoredProvider
  silentKeywords: string[]
  now: number
}

export interface RegisteredMessage {
  id: number
  providerRef: string
  cap: CapMessage
  interpretation: CapInterpretation
  /** `withheld` is a duplicate that a filter or a gap in the feed has kept off the displays. */
  novelty: 'new' | 'withheld' | 'duplicate'
}

/** Adds the message to the provider's ledger, unless it is there already. */
export function registerMessage(scope: IngestionScope, cap: CapMessage): RegisteredMessage {
  const { database, provider, silentKeywords, now } = scope
  const providerRef = createProviderRef(provider.id, cap)
  const interpretation = interpretCapMessage(cap, provider.language, now)
  const known = renewKnownMessage(database, providerRef, now)
  if (known) {
    const novelty = known.isWithheld ? 'withheld' : 'duplicate'
    return { id: known.id, providerRef, cap, interpretation, novelty }
  }

  // Every language counts, so that English keywords also silence a translated lockdown.
  const isSilent = cap.infos.some(
    (info) =>
      info.isSilent ||
      containsSilentKeyword(
        [info.event, info.headline, info.instruction, info.description],
        silentKeywords,
      ),
  )
  const entry =
    interpretation.kind === 'ignored' ? null : createLedgerEntry(cap, interpretation, isSilent)
  const id = insertMessage(database, { providerId: provider.id, providerRef, entry }, now)
  return { id, providerRef, cap, interpretation, novelty: 'new' }
}

/**
 * Includes the provider, because two links may relay one message to different locations, and the
 * status, so that a test or a drill can never mask an actual alert.
 */
export function createProviderRef(providerId: string, cap: CapMessage): string {
  const key = [providerId, cap.sender, cap.identifier, cap.sentAt, cap.messageType, cap.status]
  const digest = createHash('sha256').update(JSON.stringify(key)).digest('base64url')
  return digest.slice(0, PROVIDER_REF_LENGTH)
}
