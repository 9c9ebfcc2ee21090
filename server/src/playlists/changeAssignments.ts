import type { ServerContext } from '../platform/context.js'
import { createFieldError, createNotFoundError } from '../platform/errors.js'
import type { OrganizationUser } from '../platform/principals.js'
import { assignDisplays, ownsAllDisplays, unassignDisplays } from './assignmentRepository.js'
import { getPlaylistHeader } from './playlistRepository.js'
import type { AssignmentChange } from './playlistSchemas.js'

/** Takes a difference, not the full set, so that it keeps assignments that others made meanwhile. */
export function changeAssignments(
  { database, auditLog, displayGateway }: ServerContext,
  user: OrganizationUser,
  playlistId: string,
  { assignDisplayIds, unassignDisplayIds }: AssignmentChange,
): void {
  const { organizationId } = user
  const { name } = getPlaylistHeader(database, organizationId, playlistId)
  const createTarget = (displayIds: string[]) => ({ organizationId, playlistId, displayIds })

  const assignedIdSet = new Set(assignDisplayIds)
  if (unassignDisplayIds.some((displayId) => assignedIdSet.has(displayId))) {
    throw createFieldError('unassignDisplayIds', 'A display can’t be both added and removed.')
  }
  if (!ownsAllDisplays(database, createTarget([...assignDisplayIds, ...unassignDisplayIds]))) {
    throw createNotFoundError('display')
  }

  function recordChange(action: `playlist.${string}`, summaryStart: string, displayCount: number) {
    if (displayCount === 0) return
    const summary = `${summaryStart} ${displayCount} ${displayCount === 1 ? 'display' : 'displays'}`
    auditLog.record({ organizationId, actor: user, action, targetId: playlistId, summary })
  }

  const changedDisplayIds = database.transaction(() => {
    const assignedIds = assignDisplays(database, createTarget(assignDisplayIds))
    const unassignedIds = unassignDisplays(database, createTarget(unassignDisplayIds))
    recordChange('playlist.assigned', `Assigned the playlist “${name}” to`, assignedIds.length)
    recordChange('playlist.unassigned', `Removed the playlist “${name}” from`, unassignedIds.length)
    return [...assignedIds, ...unassignedIds]
  })()
  displayGateway.notifyConfigChanged({ displayIds: changedDisplayIds })
}
