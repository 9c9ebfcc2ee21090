import { randomUUID } from 'node:crypto'
import type { Response } from 'supertest'
import { issuePairingCode } from '../../src/pairing/pairingCodes.js'
import { toIsoTime } from '../../src/platform/clock.js'
import { drawPicture } from '../signage.js'
import type { TestServer } from '../testServer.js'
import type { Operation } from './operations.js'
import type { ResourceIds } from './tenant.js'

export interface RequestValues {
  /** The resources that the path and the query name. */
  pathIds: ResourceIds
  /** The resources that the body names. */
  bodyIds: ResourceIds
  headers: Record<string, string>
}

/** A valid body for each JSON operation that needs a credential, naming every ID that it can. */
function createBodies(server: TestServer, ids: ResourceIds): Record<string, () => object> {
  const { displayId, playlistId, mediaId, alertId } = ids
  const now = server.clock.now()
  const device = { deviceId: randomUUID(), model: 'Test TV', appVersion: '1.0.0' }
  const issueCode = () => issuePairingCode(server.context.database, now, device).code
  const message = { severity: 'minor', headline: 'Notice' }
  const alert = { ...message, target: { kind: 'displays', displayIds: [displayId] } }
  const items = [{ id: randomUUID(), kind: 'image', mediaId, durationSec: 10 }]
  const report = { type: 'alert_shown', id: randomUUID(), occurredAt: toIsoTime(now), alertId }
  const email = `${randomUUID()}@example.edu`
  return {
    sendHeartbeat: () => ({ status: 'mirroring' }),
    uploadReports: () => ({ reports: [report] }),
    uploadLogs: () => ({ entries: [] }),
    claimDisplay: () => ({ code: issueCode(), name: 'Library', playlistId }),
    replaceDevice: () => ({ code: issueCode() }),
    updateDisplay: () => ({ name: 'Renamed', playlistId }),
    sendDisplayCommand: () => ({ command: 'restart' }),
    runBulkAction: () => ({
      displayIds: [displayId],
      action: { type: 'set_playlist', playlistId: null },
    }),
    changePassword: () => ({ currentPassword: '', newPassword: 'a different passphrase' }),
    inviteUser: () => ({ email, role: 'editor' }),
    updateUser: () => ({ role: 'administrator' }),
    updateOrganization: () => ({ logoMediaId: mediaId }),
    createOrganization: () => ({ name: 'Northside', subscriptionStatus: 'active' }),
    updateOrganizationAsOperator: () => ({ subscriptionStatus: 'canceled' }),
    inviteAdministrator: () => ({ email }),
    createAlertProvider: () => ({ name: 'Campus safety' }),
    updateAlertProvider: () => ({ name: 'Renamed' }),
    sendAlert: () => alert,
    previewAlert: () => alert,
    createSavedAlertMessage: () => message,
    updateSavedAlertMessage: () => message,
    updateAlertSettings: () => ({ silentKeywords: ['shelter'] }),
    renameMedia: () => ({ fileName: 'renamed.jpg' }),
    createPlaylist: () => ({ name: 'Lobby', items }),
    updatePlaylist: () => ({ name: 'Renamed', items, revision: 1 }),
    changePlaylistAssignments: () => ({ assignDisplayIds: [displayId] }),
  }
}

export async function sendOperation(
  server: TestServer,
  { operationId, method, path, queryNames, contentType }: Operation,
  { pathIds, bodyIds, headers }: RequestValues,
): Promise<Response> {
  const values: Record<string, string> = {
    ...pathIds,
    targetId: pathIds.displayId,
    fileName: 'upload.jpg',
    code: 'AAAAAA',
    connectionName: 'unknown',
    sessionId: '0'.repeat(32),
  }
  const url = path.replace(/\{(\w+)\}/g, (_match, name: string) => {
    return values[name] ?? throwMissing(`a value for the path parameter ${name}`)
  })
  const query = Object.fromEntries(queryNames.map((name) => [name, values[name]]))
  const request = server.request[method](url).query(query).set(headers)
  if (contentType === 'application/json') {
    const createBody = createBodies(server, bodyIds)[operationId]
    return request.send(createBody?.() ?? throwMissing(`a body for ${operationId}`))
  }
  if (contentType === undefined) return request
  return request
    .type(contentType.replace('*/*', 'text/xml'))
    .send(await drawPicture().jpeg().toBuffer())
}

function throwMissing(description: string): never {
  throw new Error(`Add ${description} to test/isolation/sendOperation.ts`)
}
