import { getDisplay } from '../displays/displayRecords.js'
import {
  insertDisplay,
  replaceDisplayDevice,
  resolveLocation,
  updateDisplaySettings,
} from '../displays/displayRepository.js'
import { getPlaylistName } from '../displays/updateDisplay.js'
import type { AuditEvent } from '../platform/auditLog.js'
import type { ServerContext } from '../platform/context.js'
import type { OrganizationUser } from '../platform/principals.js'
import { consumePairingCode } from './pairingCodes.js'
import type { DisplayClaim } from './pairingSchemas.js'

/** Creates a display for the device that shows `code`, and returns the display's ID. */
export function claimDisplay(
  { database, clock, auditLog }: ServerContext,
  actor: AuditEvent['actor'] & { organizationId: string },
  { code, name, location, playlistId, timeZone }: DisplayClaim,
): string {
  const { organizationId } = actor
  if (playlistId) getPlaylistName(database, organizationId, playlistId)
  return database.transaction(() => {
    const device = consumePairingCode(database, clock.now(), code, organizationId)
    const displayId = insertDisplay(
      database,
      clock.now(),
      { organizationId, name, location: resolveLocation(database, organizationId, location) },
      device,
    )
    updateDisplaySettings(database, [displayId], { playlistId, timeZone })
    const summary = `Paired “${name}”`
    auditLog.record({
      organizationId,
      actor,
      action: 'display.paired',
      targetId: displayId,
      summary,
    })
    return displayId
  })()
}

export function replaceDevice(
  context: ServerContext,
  user: OrganizationUser,
  displayId: string,
  code: string,
): void {
  const { database, clock, auditLog, displayGateway } = context
  const { organizationId } = user
  const display = getDisplay(context, user, displayId)
  database.transaction(() => {
    const device = consumePairingCode(database, clock.now(), code, organizationId)
    replaceDisplayDevice(database, clock.now(), display, device)
    auditLog.record({
      organizationId,
      actor: user,
      action: 'display.device_replaced',
      targetId: displayId,
      summary: `Replaced the device of “${display.name}”`,
    })
  })()
  displayGateway.disconnectDisplay(displayId)
}
