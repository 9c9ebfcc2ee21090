import type { Router } from 'express'
import type { z } from 'zod'
import type { AuditLog } from './auditLog.js'
import type { Clock } from './clock.js'
import type { Database } from './database.js'
import type { Logger } from './logger.js'
import type { Route } from './route.js'
import type { Settings } from './settings.js'
import type { WriteBatcher } from './writeBatcher.js'

export type DisplayEventName =
  | 'alert:new'
  | 'alert:cancel'
  | 'display:config'
  | 'display:restart'
  | 'display:send-logs'
  | 'display:end-session'
  | 'display:removed'
  | 'whip:request'

export type AckResult =
  { outcome: 'acknowledged'; response: unknown } | { outcome: 'not_connected' | 'timeout' }

/** The Socket.IO connections of paired displays. */
export interface DisplayGateway {
  emitToOrganization(organizationId: string, event: DisplayEventName, payload: object): void
  /** An empty `displayIds` reaches no display. */
  emitToDisplays(displayIds: readonly string[], event: DisplayEventName, payload: object): void
  /** Emits display:config, paced so that a large fleet does not sync all at once. */
  notifyConfigChanged(target: { organizationId: string } | { displayIds: readonly string[] }): void
  /** Never rejects. The `response` comes from the device and is not validated. */
  requestWithAck(
    displayId: string,
    event: DisplayEventName,
    payload: object,
    timeoutMs: number,
  ): Promise<AckResult>
  isConnected(displayId: string): boolean
  /** The connected display's address, in the form that `getClientAddress` returns. */
  getPublicAddress(displayId: string): string | undefined
  /** Emits display:removed and closes the connection. */
  disconnectDisplay(displayId: string): void
}

export interface ServerContext {
  database: Database
  writeBatcher: WriteBatcher
  clock: Clock
  logger: Logger
  settings: Settings
  auditLog: AuditLog
  displayGateway: DisplayGateway
}

/** A module factory has no side effects: timers, workers and file access begin in `start`. */
export interface ServerModule {
  routes: Route[]
  /** Named schemas for openapi.json that no route refers to, such as Socket.IO payloads. */
  schemas?: z.ZodType[]
  /** Runs before every route, for a protocol that has its own CORS rules. */
  middleware?: Router
  start?(): void | Promise<void>
  stop?(): void | Promise<void>
}
