import { describeChanges } from '../platform/changes.js'
import type { ServerContext } from '../platform/context.js'
import type { Database } from '../platform/database.js'
import { createFieldError } from '../platform/errors.js'
import type { OrganizationUser } from '../platform/principals.js'
import {
  allocateConnectionName,
  isAllocatedFrom,
  isConnectionNameAvailable,
  toConnectionKey,
} from './connectionName.js'
import { getDisplay } from './displayRecords.js'
import {
  findPlaylistName,
  resolveLocation,
  updateDisplayNames,
  updateDisplaySettings,
} from './displayRepository.js'
import type { Display, DisplayUpdate } from './displaySchemas.js'

const FIELD_LABELS = {
  name: 'name',
  connectionName: 'connection name',
  location: 'location',
  wifiName: 'Wi-Fi name',
  timeZone: 'time zone',
  playlistId: 'playlist',
  showFooter: 'footer',
  allowTakeover: 'takeover setting',
  mirroringMode: 'mirroring mode',
  adminPin: 'admin PIN',
}

export function updateDisplay(
  context: ServerContext,
  user: OrganizationUser,
  displayId: string,
  update: DisplayUpdate,
): void {
  const { database, auditLog, displayGateway } = context
  const { organizationId } = user
  const display = getDisplay(context, user, displayId)
  if (update.playlistId) getPlaylistName(database, organizationId, update.playlistId)
  // A display's own PIN cannot be read back, so setting one always counts as a change.
  const current = { ...display, adminPin: display.hasOwnPin ? undefined : null }
  const changes = describeChanges(current, update, FIELD_LABELS)
  if (!changes) return

  const names = {
    name: update.name ?? display.name,
    connectionName: resolveConnectionName(database, display, update),
    location:
      update.location === undefined
        ? display.location
        : resolveLocation(database, organizationId, update.location, displayId),
  }
  database.transaction(() => {
    updateDisplayNames(database, displayId, names, display.status !== 'unpaired')
    updateDisplaySettings(database, [displayId], update)
    auditLog.record({
      organizationId,
      actor: user,
      action: 'display.updated',
      targetId: displayId,
      summary: `Changed the ${changes} of “${names.name}”`,
    })
  })()
  displayGateway.notifyConfigChanged({ displayIds: [displayId] })
}

/** Throws a 400 for a playlist that the organization does not have. */
export function getPlaylistName(
  database: Database,
  organizationId: string,
  playlistId: string,
): string {
  const name = findPlaylistName(database, organizationId, playlistId)
  if (name === undefined) throw createFieldError('playlistId', 'That playlist no longer exists.')
  return name
}

function resolveConnectionName(
  database: Database,
  display: Display,
  { name = display.name, connectionName = display.connectionName }: DisplayUpdate,
): string {
  if (connectionName === display.connectionName) {
    const isRenewed = name !== display.name && isAllocatedFrom(connectionName, display.name)
    return isRenewed ? allocateConnectionName(database, name, display.id) : connectionName
  }
  if (isConnectionNameAvailable(database, connectionName, display.id)) return connectionName
  throw createFieldError(
    'connectionName',
    toConnectionKey(connectionName)
      ? 'Another display has this connection name.'
      : 'Include a letter or a digit.',
  )
}
