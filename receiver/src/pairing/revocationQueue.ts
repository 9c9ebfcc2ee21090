import { getRetryDelayMs, type RetryPolicy } from '@hallbeam/api-client'
import { z } from 'zod'
import { createRecurringTask } from '../clock/recurringTask'
import type { Core } from '../root/core'
import { createJsonSlot } from '../storage/jsonSlot'
import { createDeviceApi, hasErrorCode } from '../sync/deviceApi'

const RETRY_POLICY: RetryPolicy = { initialDelayMs: 2000, maximumDelayMs: 60_000 }
/** Bounds the tokens kept for servers that never come back. */
const MAXIMUM_PENDING_COUNT = 8
const ALREADY_REVOKED_CODE = 'revocation_token_invalid'

const revocationSchema = z.object({ serverUrl: z.string(), revocationToken: z.string() })

type Revocation = z.infer<typeof revocationSchema>

/** Keeps each token that can only revoke until its server has acknowledged it. */
export interface RevocationQueue {
  start(): Promise<void>
  add(revocation: Revocation): Promise<void>
}

export function createRevocationQueue(core: Core): RevocationQueue {
  const { clock, services } = core
  const slot = createJsonSlot(services.secureStore, 'revocations', z.array(revocationSchema))
  let pending: Revocation[] = []
  let failureCount = 0

  function savePending(revocations: Revocation[]): Promise<void> {
    pending = revocations
    return core.runGuarded('Storing the pending revocations', () =>
      revocations.length > 0 ? slot.write(revocations) : slot.remove(),
    )
  }

  async function sendRevocation(revocation: Revocation): Promise<void> {
    const { serverUrl, revocationToken: token } = revocation
    const api = createDeviceApi({ fetch: services.fetch, timers: clock, serverUrl, token })
    try {
      await api.request((client) => client.POST('/display/revoke'))
    } catch (error) {
      if (!hasErrorCode(error, ALREADY_REVOKED_CODE)) return
    }
    await savePending(pending.filter((other) => other !== revocation))
  }

  const task = createRecurringTask(clock, async () => {
    await Promise.all(pending.map(sendRevocation))
    return pending.length > 0 ? getRetryDelayMs(RETRY_POLICY, failureCount++) : null
  })

  return {
    async start() {
      pending = (await slot.read()) ?? []
      void task.runNow()
    },
    async add({ serverUrl, revocationToken }) {
      await savePending([...pending, { serverUrl, revocationToken }].slice(-MAXIMUM_PENDING_COUNT))
      failureCount = 0
      void task.runNow()
    },
  }
}
