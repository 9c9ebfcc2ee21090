import { once } from 'node:events'
import { createServer as createHttpServer, type Server as HttpServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { RequestHandler } from 'express'
import { createApp } from './createApp.js'
import { createContext, type ServerDependencies } from './createContext.js'
import { createModules } from './createModules.js'
import { createMessageClasses } from './http/messageClasses.js'
import { createStaticApps } from './http/staticApps.js'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './platform/clock.js'
import type { ServerContext, ServerModule } from './platform/context.js'

/** A whole fleet reconnects at once after a restart. Linux caps this at net.core.somaxconn. */
const LISTEN_BACKLOG = 16_384
/** A large upload on a slow link takes hours. The idle timeout ends one that has stalled. */
const REQUEST_TIMEOUT_MS = 4 * HOUR_MS
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS
/** Longer than a reverse proxy's, which therefore never reuses a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 130 * SECOND_MS
const SHUTDOWN_GRACE_PERIOD_MS = 5 * SECOND_MS
const IDLE_CHECK_INTERVAL_MS = 20

export interface ServerOptions extends ServerDependencies {
  /** Adds a module after the standard ones, which have started by the time that it starts. */
  createExtraModule?: (context: ServerContext) => ServerModule
  /** Replaces the built dashboard and sender page. */
  webApps?: RequestHandler
}

export interface HallbeamServer {
  context: ServerContext
  httpServer: HttpServer
  /** Starts the modules, then listens. Resolves with the port. */
  start(): Promise<number>
  /** Lets running requests finish, commits pending writes and closes the database. */
  stop(): Promise<void>
}

export function createServer(options: ServerOptions): HallbeamServer {
  const context = createContext(options)
  const { settings, displayGateway, writeBatcher, database } = context
  const modules = createModules(context).concat(options.createExtraModule?.(context) ?? [])
  const app = createApp(context, modules, options.webApps ?? createStaticApps(settings))
  const httpServer = createHttpServer(
    {
      ...createMessageClasses(app),
      requestTimeout: REQUEST_TIMEOUT_MS,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    app,
  ).setTimeout(IDLE_TIMEOUT_MS)
  displayGateway.attach(httpServer)

  async function closeConnections(): Promise<void> {
    const closed = new Promise((resolve) => httpServer.close(resolve))
    displayGateway.close()
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS)
    let graceTimer: NodeJS.Timeout | undefined
    const graceElapsed = new Promise((resolve) => {
      graceTimer = setTimeout(resolve, SHUTDOWN_GRACE_PERIOD_MS)
    })
    await Promise.race([closed, graceElapsed])
    clearInterval(idleTimer)
    clearTimeout(graceTimer)
    httpServer.closeAllConnections()
  }

  return {
    context,
    httpServer,
    async start() {
      for (const module of modules) await module.start?.()
      httpServer.listen({ host: settings.host, port: settings.port, backlog: LISTEN_BACKLOG })
      await once(httpServer, 'listening')
      return (httpServer.address() as AddressInfo).port
    },
    async stop() {
      await closeConnections()
      for (const module of modules.toReversed()) await module.stop?.()
      writeBatcher.flush()
      database.close()
    },
  }
}
