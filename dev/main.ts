// Usage: npm run dev [-- --phone]
// Starts the server and every app's development server. `--phone` adds the phone app's.
// DEV_HOST, this computer's LAN address, opens the API and Metro to a real TV or phone.
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { parseArgs } from 'node:util'
import { LAN_PORT } from '@hallbeam/mirror-protocol'
import concurrently, { type ConcurrentlyCommandInput } from 'concurrently'
import { DEMO_EMAILS, DEMO_PASSWORD } from '../e2e/support/adminClient'
import { SERVER_DIRECTORY } from '../e2e/support/paths'
import { waitUntil } from '../e2e/support/waitUntil'
import { startLanBridge } from '../receiver/dev/mirroring/lanBridgeServer.mjs'
import { EXPO_ENVIRONMENT } from '../scripts/expoEnvironment'

const LOOPBACK_ADDRESS = '127.0.0.1'
const START_TIMEOUT_MS = 300_000
const PORTS = {
  server: 4000,
  dashboard: 5173,
  senderPage: 5174,
  receiverMetro: 8081,
  receiverPreview: 8082,
  phoneMetro: 8083,
  phonePreview: 8084,
}

const { values: options } = parseArgs({ options: { phone: { type: 'boolean' } } })
const devHost = process.env.DEV_HOST
const localServerUrl = `http://localhost:${PORTS.server}`
const publicUrl = devHost ? `http://${devHost}:${PORTS.server}` : localServerUrl

function createViteCommand(appName: string, port: number): ConcurrentlyCommandInput {
  const command = `vite --host ${LOOPBACK_ADDRESS} --port ${port} --strictPort --logLevel warn`
  return { name: appName, cwd: appName, command }
}

function createExpoCommands(
  appName: string,
  metroPort: number,
  previewPort: number,
): ConcurrentlyCommandInput[] {
  const env = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: publicUrl, BROWSER: 'none' }
  return [
    {
      name: appName,
      cwd: appName,
      command: `expo start --port ${metroPort} --host ${devHost ? 'lan' : 'localhost'}`,
      env: { ...env, REACT_NATIVE_PACKAGER_HOSTNAME: devHost },
    },
    {
      name: `${appName}/dev`,
      cwd: join(appName, 'dev'),
      command: `expo start --port ${previewPort} --host localhost`,
      env,
    },
  ]
}

async function isResponding(url: string): Promise<boolean> {
  return (await fetch(url).catch(() => null))?.ok === true
}

if (!existsSync(join(SERVER_DIRECTORY, 'node_modules'))) {
  console.error("The server's packages are missing. Run: npm ci --prefix server")
  process.exit(1)
}

const bridge = await startLanBridge({ host: LOOPBACK_ADDRESS, webSocketPort: 0, lanPort: LAN_PORT })
const { result } = concurrently(
  [
    {
      name: 'server',
      cwd: SERVER_DIRECTORY,
      command: 'npm run --silent dev',
      env: {
        HOST: devHost ? '0.0.0.0' : LOOPBACK_ADDRESS,
        PORT: PORTS.server,
        PUBLIC_URL: publicUrl,
        DASHBOARD_DEV_URL: `http://${LOOPBACK_ADDRESS}:${PORTS.dashboard}`,
        SENDER_DEV_URL: `http://${LOOPBACK_ADDRESS}:${PORTS.senderPage}`,
      },
    },
    createViteCommand('dashboard', PORTS.dashboard),
    createViteCommand('sender-web', PORTS.senderPage),
    ...createExpoCommands('receiver', PORTS.receiverMetro, PORTS.receiverPreview),
    ...(options.phone
      ? createExpoCommands('sender-app', PORTS.phoneMetro, PORTS.phonePreview)
      : []),
  ],
  { killOthersOn: ['failure', 'success'] },
)
result.then(
  () => process.exit(0),
  () => process.exit(1),
)

const previewUrl = `http://localhost:${PORTS.receiverPreview}`
for (const url of [`${localServerUrl}/dashboard/`, localServerUrl, previewUrl]) {
  await waitUntil(`${url} responds`, () => isResponding(url), START_TIMEOUT_MS)
}

console.log(`
Hallbeam is running.

  TV preview     ${previewUrl}/?bridge=${bridge.url}
  Dashboard      ${publicUrl}/dashboard   (${DEMO_EMAILS.administrator} / ${DEMO_PASSWORD})
  Sender page    ${localServerUrl}
  TV gallery     ${previewUrl}/?gallery
  Phone preview  ${options.phone ? `http://localhost:${PORTS.phonePreview}` : 'npm run dev -- --phone'}
`)
