import type { AuditEvent } from '../platform/auditLog.js'
import type { ServerContext } from '../platform/context.js'
import { updateSubscriptionStatus } from './organizationRepository.js'
import type { SubscriptionStatus } from './subscription.js'

export function changeSubscription(
  { database, clock, auditLog, displayGateway }: ServerContext,
  actor: AuditEvent['actor'],
  organizationId: string,
  status: SubscriptionStatus,
): void {
  const hasChanged = database.transaction(() => {
    if (!updateSubscriptionStatus(database, clock.now(), organizationId, status)) return false
    const summary = `Set the subscription to ${status.replace('_', ' ')}`
    auditLog.record({ organizationId, actor, action: 'subscription.updated', summary })
    return true
  })()
  if (hasChanged) displayGateway.notifyConfigChanged({ organizationId })
}
