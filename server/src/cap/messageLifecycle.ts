import { createHash } from 'node:crypto'
import { DAY_MS } from '../platform/clock.js'
import type { CapMessage } from './capTypes.js'
import type { CapInterpretation } from './interpretCapMessage.js'

// Bounds inheritance, because some providers reuse one identifier for unrelated incidents.
const SILENCE_INHERITANCE_MS = DAY_MS

/** What the lifecycle rules need to know about a message. */
export interface LedgerEntry {
  kind: 'alert' | 'update' | 'cancellation'
  isExercise: boolean
  sender: string
  identifier: string
  sentAt: number
  /** The identifiers that this message replaces or cancels. */
  targetIdentifiers: string[]
  /** Equal for updates with the same references and areas; null without references. */
  revisionKey: string | null
  isSilent: boolean
}

export interface MessageFate {
  /** Null while the message is in force. */
  endReason: 'replaced' | 'cancelled' | null
  endedBy: LedgerEntry[]
  /** The alerts and updates that the message supersedes, directly or through other updates. */
  ancestors: LedgerEntry[]
  isSilent: boolean
}

export function createLedgerEntry(
  message: CapMessage,
  interpretation: CapInterpretation,
  isSilent: boolean,
): LedgerEntry {
  const { sender, identifier, sentAt, referencedIdentifiers: references } = message
  const isExercise = message.status === 'Exercise'
  const entry = { isExercise, sender, identifier, sentAt, isSilent, revisionKey: null }
  if (interpretation.kind !== 'alert') {
    const targetIdentifiers = references.length > 0 ? references : [identifier]
    return { ...entry, kind: 'cancellation', targetIdentifiers }
  }
  if (message.messageType !== 'Update') return { ...entry, kind: 'alert', targetIdentifiers: [] }
  const revision = JSON.stringify([references.toSorted(), interpretation.content.areas.toSorted()])
  const revisionKey = createHash('sha256').update(revision).digest('base64url')
  return {
    ...entry,
    kind: 'update',
    targetIdentifiers: references,
    revisionKey: references.length > 0 ? revisionKey : null,
  }
}

/**
 * Decides whether the alert or update `entry` is in force, given one provider's `ledger`. The
 * result depends on the set of messages only, so their order of arrival cannot matter.
 */
export function getMessageFate(entry: LedgerEntry, ledger: LedgerEntry[]): MessageFate {
  const peers = ledger.filter((other) => other !== entry && other.isExercise === entry.isExercise)
  const ancestors = findAncestors(entry, peers)
  const lineage = new Set([entry, ...ancestors].flatMap(listIdentifiers))
  const cancellations = peers.filter(
    (other) =>
      other.kind === 'cancellation' &&
      (isSuccessor(other, entry) || other.targetIdentifiers.some((target) => lineage.has(target))),
  )

  // Silence outlasts an update that omits the keyword, but not a cancellation in between.
  const silenceStartsAt = Math.max(
    entry.sentAt - SILENCE_INHERITANCE_MS,
    ...cancellations.map(({ sentAt }) => sentAt).filter((sentAt) => sentAt < entry.sentAt),
  )
  const isSilent =
    entry.isSilent || ancestors.some((other) => other.isSilent && other.sentAt > silenceStartsAt)

  const cancelledBy = cancellations.filter(({ sentAt }) => sentAt >= entry.sentAt)
  if (cancelledBy.length > 0)
    return { endReason: 'cancelled', endedBy: cancelledBy, ancestors, isSilent }
  // Two messages of the same instant that reference each other both stay in force.
  const replacedBy = peers.filter(
    (other) => isSuccessor(other, entry) && !isSuccessor(entry, other),
  )
  return {
    endReason: replacedBy.length > 0 ? 'replaced' : null,
    endedBy: replacedBy,
    ancestors,
    isSilent,
  }
}

export function listIdentifiers(entry: LedgerEntry): string[] {
  return [entry.identifier, ...entry.targetIdentifiers]
}

function isSuccessor(later: LedgerEntry, earlier: LedgerEntry): boolean {
  if (later.sentAt < earlier.sentAt) return false
  if (later.targetIdentifiers.includes(earlier.identifier)) return true
  const isSentLater = later.sentAt > earlier.sentAt
  if (later.sender === earlier.sender && later.identifier === earlier.identifier) {
    return isSentLater || (later.kind !== 'alert' && earlier.kind === 'alert')
  }
  // Some providers reference only the original in every update. Updates for different areas are a
  // split of one alert instead, and all of them stay in force.
  return isSentLater && later.revisionKey !== null && later.revisionKey === earlier.revisionKey
}

function findAncestors(entry: LedgerEntry, peers: LedgerEntry[]): LedgerEntry[] {
  const candidates = peers.filter(
    (other) => other.kind !== 'cancellation' && other.sentAt <= entry.sentAt,
  )
  const candidatesByIdentifier = new Map<string, LedgerEntry[]>()
  for (const candidate of candidates) {
    const group = candidatesByIdentifier.get(candidate.identifier) ?? []
    group.push(candidate)
    candidatesByIdentifier.set(candidate.identifier, group)
  }

  // Iterating a Set also visits the items that the loop adds.
  const ancestors = new Set(candidates.filter((candidate) => isSuccessor(entry, candidate)))
  for (const ancestor of ancestors) {
    for (const identifier of ancestor.targetIdentifiers) {
      candidatesByIdentifier.get(identifier)?.forEach((candidate) => ancestors.add(candidate))
      candidatesByIdentifier.delete(identifier)
    }
  }
  return [...ancestors]
}
