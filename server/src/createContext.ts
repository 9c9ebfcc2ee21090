import { createDisplayGateway, type SocketGateway } from './gateway/displayGateway.js'
import { createAuditLog } from './platform/auditLog.js'
import type { ServerContext } from './platform/context.js'
import { createWriteBatcher } from './platform/writeBatcher.js'

export type ServerDependencies = Pick<ServerContext, 'database' | 'clock' | 'logger' | 'settings'>

export function createContext({
  database,
  clock,
  logger,
  settings,
}: ServerDependencies): ServerContext & { displayGateway: SocketGateway } {
  const base = { database, clock, logger, settings, writeBatcher: createWriteBatcher(database) }
  return {
    ...base,
    auditLog: createAuditLog(database, clock),
    displayGateway: createDisplayGateway(base),
  }
}
