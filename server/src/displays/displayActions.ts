import type { AuditEvent } from '../platform/auditLog.js'
import type { DisplayEventName, ServerContext } from '../platform/context.js'
import { createForbiddenError } from '../platform/errors.js'
import { formatNames } from '../platform/formatNames.js'
import type { OrganizationUser } from '../platform/principals.js'
import type { DisplayAction, DisplayActionResult } from './displayActionSchemas.js'
import { listDisplaysById } from './displayRecords.js'
import {
  clearDisplayDevices,
  deleteDisplays,
  updateDisplaySettings,
  type DisplaySettings,
} from './displayRepository.js'
import { getFleetScope } from './fleetScope.js'
import { getPlaylistName } from './updateDisplay.js'

interface ActionPlan {
  auditAction: AuditEvent['action']
  /** The audit summary up to the names of the displays. */
  summaryPrefix: string
  requiresConnection?: boolean
  /** Runs in the transaction that records the audit entry. */
  write?(displayIds: string[]): void
  /** Runs after the commit. */
  notify(displayIds: string[]): void
}

/** Applies `action` to each display that it can reach, and reports the outcome for every ID. */
export function runDisplayAction(
  context: ServerContext,
  user: OrganizationUser,
  requestedIds: string[],
  action: DisplayAction,
): DisplayActionResult[] {
  const { database, auditLog, displayGateway } = context
  if (user.role !== 'administrator' && action.type !== 'set_playlist') throw createForbiddenError()
  const plan = planAction(context, user.organizationId, action)
  const displays = listDisplaysById(database, getFleetScope(context, user), requestedIds)
  const namesById = new Map(displays.map(({ id, name }) => [id, name]))

  const results = [...new Set(requestedIds)].map((displayId): DisplayActionResult => {
    const name = namesById.get(displayId) ?? null
    if (name === null) return { displayId, name, outcome: 'not_found' }
    const isUnreachable = plan.requiresConnection && !displayGateway.isConnected(displayId)
    return { displayId, name, outcome: isUnreachable ? 'not_connected' : 'done' }
  })
  const targets = results.filter(({ outcome }) => outcome === 'done')
  const targetIds = targets.map(({ displayId }) => displayId)
  if (targets.length === 0) return results

  database.transaction(() => {
    plan.write?.(targetIds)
    auditLog.record({
      organizationId: user.organizationId,
      actor: user,
      action: plan.auditAction,
      targetId: targetIds.length === 1 ? targetIds[0] : undefined,
      summary: `${plan.summaryPrefix} ${formatNames(targets)}`,
    })
  })()
  plan.notify(targetIds)
  return results
}

function planAction(
  { database, displayGateway }: ServerContext,
  organizationId: string,
  action: DisplayAction,
): ActionPlan {
  const planUpdate = (summaryPrefix: string, settings: DisplaySettings): ActionPlan => ({
    auditAction: 'display.updated',
    summaryPrefix,
    write: (displayIds) => updateDisplaySettings(database, displayIds, settings),
    notify: (displayIds) => displayGateway.notifyConfigChanged({ displayIds }),
  })
  const planCommand = (summaryPrefix: string, event: DisplayEventName): ActionPlan => ({
    auditAction: `display.${action.type}`,
    summaryPrefix,
    requiresConnection: true,
    notify: (displayIds) => displayGateway.emitToDisplays(displayIds, event, {}),
  })
  const planRemoval = (summaryPrefix: string, remove: typeof deleteDisplays): ActionPlan => ({
    auditAction: action.type === 'delete' ? 'display.deleted' : 'display.unpaired',
    summaryPrefix,
    write: (displayIds) => remove(database, displayIds),
    notify: (displayIds) => displayIds.forEach((id) => displayGateway.disconnectDisplay(id)),
  })

  switch (action.type) {
    case 'set_playlist': {
      if (action.playlistId === null) return planUpdate('Removed the playlist from', action)
      const playlistName = getPlaylistName(database, organizationId, action.playlistId)
      return planUpdate(`Assigned the playlist “${playlistName}” to`, action)
    }
    case 'set_footer':
      return planUpdate(`${action.showFooter ? 'Showed' : 'Hid'} the footer on`, action)
    case 'set_mirroring_mode':
      return planUpdate(`Set the mirroring mode to ${action.mirroringMode} on`, action)
    case 'set_takeover':
      return planUpdate(`Turned takeover ${action.allowTakeover ? 'on' : 'off'} for`, action)
    case 'resync':
      return planCommand('Resynced', 'display:config')
    case 'restart':
      return planCommand('Restarted', 'display:restart')
    case 'request_logs':
      return planCommand('Requested logs from', 'display:send-logs')
    case 'end_session':
      return planCommand('Ended the presentation on', 'display:end-session')
    case 'unpair':
      return planRemoval('Unpaired', clearDisplayDevices)
    case 'delete':
      return planRemoval('Deleted', deleteDisplays)
  }
}
