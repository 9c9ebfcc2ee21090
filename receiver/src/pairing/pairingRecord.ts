import { z } from 'zod'
import type { KeyValueStore } from '../platform/keyValueStore'
import { createJsonSlot, type JsonSlot } from '../storage/jsonSlot'

/** The credential is stored with its server, so that it is never sent to another. */
const pairingRecordSchema = z.object({
  serverUrl: z.string(),
  credential: z.string(),
  revocationToken: z.string(),
})

export type PairingRecord = z.infer<typeof pairingRecordSchema>

export function createPairingSlot(secureStore: KeyValueStore): JsonSlot<PairingRecord> {
  return createJsonSlot(secureStore, 'pairing', pairingRecordSchema)
}
