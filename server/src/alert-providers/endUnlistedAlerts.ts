import { publishAlertChanges } from '../alerts/alertPublisher.js'
import { endAlert, listOpenProviderAlerts } from '../alerts/alertRepository.js'
import type { CapMessage } from '../cap/capTypes.js'
import type { ServerContext } from '../platform/context.js'
import { listMessageIds, setMessageWithheld } from './ledgerRepository.js'
import { appendLogEntries } from './messageLog.js'
import type { StoredProvider } from './providerRepository.js'
import { createProviderRef } from './registerMessage.js'

/** Ends the alerts that have left a polled feed. `listedMessages` must be its complete content. */
export function endUnlistedAlerts(
  context: ServerContext,
  provider: StoredProvider,
  listedMessages: CapMessage[],
): void {
  const { database, clock } = context
  const now = clock.now()
  const providerRefs = listedMessages.map((message) => createProviderRef(provider.id, message))
  const listedIds = new Set(listMessageIds(database, providerRefs))
  // A feed of recent messages drops alerts that are still in force, so their expiry decides.
  const isAbsenceFinal =
    listedMessages.length === 0 || provider.feed?.listsEveryActiveAlert === true

  const ended = database.transaction(() =>
    listOpenProviderAlerts(database, provider.id, now).flatMap((alert) => {
      const { id: alertId, messageId, hasProviderExpiry } = alert
      if (messageId === null || listedIds.has(messageId)) return []
      if (hasProviderExpiry && !isAbsenceFinal) return []
      // A stale cache in front of a feed can omit an alert for one poll, so it may return.
      setMessageWithheld(database, messageId, true)
      const reason = `“${alert.headline}” is no longer in the feed, so it was ended.`
      appendLogEntries(
        database,
        provider.id,
        [{ outcome: 'left_feed', reason, alertId, message: null }],
        now,
      )
      return endAlert(database, alert, 'left_feed', now)
    }),
  )()
  publishAlertChanges(context, { added: [], ended })
}
