import { createCredentialError } from '../devices/deviceAuthentication.js'
import { isDisplayPaired } from '../devices/deviceRepository.js'
import { getDisplay } from '../displays/displayRecords.js'
import { displayParamsSchema } from '../displays/displaySchemas.js'
import type { ServerContext } from '../platform/context.js'
import { defineRoute, type Route } from '../platform/route.js'
import { pageQuerySchema } from '../platform/schemas.js'
import {
  appendLogEntries,
  hasLogEntry,
  listLogEntries,
  type NewLogEntry,
} from './displayLogRepository.js'
import { listMirrorSessions } from './mirrorSessionRepository.js'
import {
  displayLogPageSchema,
  logUploadSchema,
  mirrorSessionPageSchema,
  reportUploadSchema,
  uploadReceiptSchema,
} from './reportSchemas.js'
import { storeReports, type AlertDeliveryRecorder } from './storeReports.js'

const UPLOAD_LIMIT_BYTES = 2 * 1024 * 1024

export function createReportRoutes(
  context: ServerContext,
  recorder: AlertDeliveryRecorder,
): Route[] {
  const { database, clock, writeBatcher } = context

  /** The display can be removed between its authentication and the batch's commit. */
  function enqueueUpload(
    displayId: string,
    itemCount: number,
    write: () => void,
  ): Promise<{ acceptedCount: number }> {
    return writeBatcher.enqueue(() => {
      if (!isDisplayPaired(database, displayId)) throw createCredentialError()
      write()
      return { acceptedCount: itemCount }
    })
  }

  return [
    defineRoute({
      method: 'post',
      path: '/display/status',
      operationId: 'uploadReports',
      summary:
        'Store queued reports. The reply follows the commit, and a retry stores nothing twice',
      access: 'display',
      body: reportUploadSchema,
      bodyLimitBytes: UPLOAD_LIMIT_BYTES,
      response: uploadReceiptSchema,
      handle: ({ display, body }) =>
        enqueueUpload(display.id, body.reports.length, () =>
          storeReports(database, clock.now(), recorder, display, body.reports),
        ),
    }),
    defineRoute({
      method: 'post',
      path: '/display/logs',
      operationId: 'uploadLogs',
      summary: 'Store the display’s log tail, without the entries of earlier uploads',
      access: 'display',
      body: logUploadSchema,
      bodyLimitBytes: UPLOAD_LIMIT_BYTES,
      response: uploadReceiptSchema,
      handle: ({ display, body }) =>
        enqueueUpload(display.id, body.entries.length, () => {
          const newEntries = body.entries
            .map((entry): NewLogEntry => ({ ...entry, source: 'log', detail: null }))
            .filter((entry) => !hasLogEntry(database, display.id, entry))
          appendLogEntries(database, clock.now(), display.id, newEntries)
        }),
    }),
    defineRoute({
      method: 'get',
      path: '/admin/displays/:displayId/sessions',
      operationId: 'listDisplaySessions',
      summary: 'List a display’s presentations, newest first',
      access: ['administrator'],
      params: displayParamsSchema,
      query: pageQuerySchema,
      response: mirrorSessionPageSchema,
      handle: ({ user, params, query }) =>
        listMirrorSessions(database, getDisplay(context, user, params.displayId).id, query),
    }),
    defineRoute({
      method: 'get',
      path: '/admin/displays/:displayId/logs',
      operationId: 'listDisplayLogs',
      summary: 'List a display’s log entries, events, skipped items and crashes, newest first',
      access: ['administrator'],
      params: displayParamsSchema,
      query: pageQuerySchema,
      response: displayLogPageSchema,
      handle: ({ user, params, query }) =>
        listLogEntries(database, getDisplay(context, user, params.displayId).id, query),
    }),
  ]
}
