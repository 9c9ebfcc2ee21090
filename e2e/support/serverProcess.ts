import { type ChildProcess, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import getPort, { portNumbers } from 'get-port'
import { getBuildDirectory, SERVER_DIRECTORY } from './paths'
import { waitUntil } from './waitUntil'

const FIRST_PORT = 20_000
const PORTS_PER_WORKER = 100
const ENTRY_ARGUMENTS = {
  memory: ['--import', 'tsx', 'dev/main.ts', '--memory'],
  dev: ['--import', 'tsx', 'dev/main.ts'],
  production: ['--import', 'tsx', 'src/main.ts'],
  built: ['dist/main.js'],
}

export interface ServerOptions {
  /**
   * `memory` and `dev` have the demo organization and the /dev routes; `memory` keeps no data.
   * `built` is `production` as compiled by `npm run build`.
   */
  entry?: keyof typeof ENTRY_ARGUMENTS
  port?: number
  environment?: Record<string, string>
}

export interface ServerProcess {
  url: string
  port: number
  dataDirectory: string
  /** The environment of the process, for running a server command on the same data. */
  environment: NodeJS.ProcessEnv
  getProcessId(): number | undefined
  getOutput(): string
  /** Ends the process and keeps its data. */
  stop(signal?: NodeJS.Signals): Promise<void>
  /** Starts a stopped server again on the same port and data. */
  start(): Promise<void>
  /** Ends the process and deletes its data. */
  dispose(): Promise<void>
}

/**
 * A port is unbound until its server has started, so each Playwright worker has a range of its own,
 * below the ephemeral ports.
 */
function findFreePort(): Promise<number> {
  const firstPort = FIRST_PORT + Number(process.env.TEST_PARALLEL_INDEX ?? 0) * PORTS_PER_WORKER
  return getPort({ port: portNumbers(firstPort, firstPort + PORTS_PER_WORKER - 1) })
}

/** Starts the real server in a child process, on loopback and a temporary data directory. */
export async function startServerProcess(options: ServerOptions = {}): Promise<ServerProcess> {
  const port = options.port ?? (await findFreePort())
  const url = `http://localhost:${port}`
  const dataDirectory = await mkdtemp(join(tmpdir(), 'hallbeam-'))
  const environment = {
    ...process.env,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: url,
    DATA_DIRECTORY: dataDirectory,
    DASHBOARD_DIRECTORY: getBuildDirectory('dashboard'),
    SENDER_DIRECTORY: getBuildDirectory('sender-web'),
    ...options.environment,
  }
  let child: ChildProcess | undefined
  let output = ''

  function isRunning(): boolean {
    return child?.exitCode === null && child.signalCode === null
  }

  async function start(): Promise<void> {
    const nodeArguments = ENTRY_ARGUMENTS[options.entry ?? 'memory']
    child = spawn(process.execPath, nodeArguments, { cwd: SERVER_DIRECTORY, env: environment })
    child.stdout?.on('data', (chunk) => (output += chunk))
    child.stderr?.on('data', (chunk) => (output += chunk))
    await waitUntil(`the server answers on port ${port}`, async () => {
      if (!isRunning()) throw new Error(`The server exited at start:\n${output}`)
      const response = await fetch(`${url}/health`).catch(() => null)
      return response?.ok === true
    })
  }

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (!child || !isRunning()) return
    child.kill(signal)
    await once(child, 'exit')
  }

  async function dispose(): Promise<void> {
    await stop('SIGKILL')
    await rm(dataDirectory, { recursive: true, force: true })
  }

  await start()
  return {
    url,
    port,
    dataDirectory,
    environment,
    getProcessId: () => child?.pid,
    getOutput: () => output,
    start,
    stop,
    dispose,
  }
}
