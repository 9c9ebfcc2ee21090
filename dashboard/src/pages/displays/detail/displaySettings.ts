import type { Schemas } from '../../../api'

type Display = Schemas['Display']

export type DisplaySettings = Pick<
  Display,
  | 'name'
  | 'connectionName'
  | 'location'
  | 'playlistId'
  | 'showFooter'
  | 'mirroringMode'
  | 'allowTakeover'
  | 'hasOwnPin'
> & {
  wifiName: string
  timeZone: string
  /** A new PIN. The server never returns a display's PIN, so empty means unchanged. */
  adminPin: string
}

export function toDisplaySettings(display: Display): DisplaySettings {
  return {
    name: display.name,
    connectionName: display.connectionName,
    location: display.location,
    wifiName: display.wifiName ?? '',
    timeZone: display.timeZone ?? '',
    playlistId: display.playlistId,
    showFooter: display.showFooter,
    mirroringMode: display.mirroringMode,
    allowTakeover: display.allowTakeover,
    hasOwnPin: display.hasOwnPin,
    adminPin: '',
  }
}

/** `usesOwnPin` is the state of the PIN switch, whether or not it is among `changes`. */
export function toDisplayUpdate(
  changes: Partial<DisplaySettings>,
  usesOwnPin: boolean,
): Schemas['DisplayUpdate'] {
  const { wifiName, timeZone, hasOwnPin, adminPin, ...rest } = changes
  const update: Schemas['DisplayUpdate'] = rest
  if (wifiName !== undefined) update.wifiName = wifiName.trim() || null
  if (timeZone !== undefined) update.timeZone = timeZone || null
  if (hasOwnPin === false) update.adminPin = null
  if (usesOwnPin && adminPin) update.adminPin = adminPin
  return update
}
