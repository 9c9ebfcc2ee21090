import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, test } from '@playwright/test'
import getPort from 'get-port'
import { DEMO_EMAILS, DEMO_PASSWORD } from './support/adminClient'
import { REPOSITORY_DIRECTORY } from './support/paths'
import { waitUntil } from './support/waitUntil'

const BUILD_TIMEOUT_MS = 600_000
const DEV_ONLY_STRINGS = [
  DEMO_PASSWORD,
  ...Object.values(DEMO_EMAILS),
  '/dev/pairing',
  '/dev/clock',
  '/dev/subscription',
  '/dev/alert-provider',
  '../dev/',
  '../test/',
  'vitest',
]

let serverUrl: string
let stopServer: (() => Promise<void>) | undefined

test.describe.configure({ mode: 'default' })

test.beforeAll(async () => {
  test.setTimeout(BUILD_TIMEOUT_MS)
  execFileSync('npm', ['run', 'build'], { cwd: REPOSITORY_DIRECTORY, stdio: 'pipe' })

  const port = await getPort()
  const dataDirectory = mkdtempSync(join(tmpdir(), 'hallbeam-'))
  const settings = {
    PUBLIC_URL: 'https://hallbeam.example.edu',
    PORT: String(port),
    DATA_DIRECTORY: dataDirectory,
    LOG_LEVEL: 'warn',
  }
  const npm = spawn('npm', ['start', '--silent'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  })
  const closed = once(npm, 'close')
  npm.stdout.resume()
  stopServer = async () => {
    // A negative ID signals the whole process group: npm, its shells and the server.
    if (npm.pid && npm.exitCode === null) process.kill(-npm.pid)
    await closed
    rmSync(dataDirectory, { recursive: true })
  }
  serverUrl = `http://localhost:${port}`
  await waitUntil('npm start answers', async () => {
    return (await fetch(`${serverUrl}/health`).catch(() => null))?.ok === true
  })
})

test.afterAll(() => stopServer?.())

for (const packageName of ['server', 'dashboard', 'sender-web']) {
  test(`the build of ${packageName} holds no dev route, test code or test login`, () => {
    const buildDirectory = join(REPOSITORY_DIRECTORY, packageName, 'dist')
    const filePaths = readdirSync(buildDirectory, { recursive: true, encoding: 'utf8' }).filter(
      (filePath) => /\.(js|html|json|map)$/.test(filePath),
    )
    const findings = filePaths.flatMap((filePath) => {
      const content = readFileSync(join(buildDirectory, filePath), 'utf8')
      const foundStrings = DEV_ONLY_STRINGS.filter((text) => content.includes(text))
      return foundStrings.map((text) => `${filePath}: ${text}`)
    })
    expect(filePaths.length).toBeGreaterThan(1)
    expect(findings).toEqual([])
  })
}

test('npm start has no dev route and no test login', async ({ request }) => {
  const data = { email: DEMO_EMAILS.administrator, password: DEMO_PASSWORD }
  expect((await request.post(`${serverUrl}/admin/session`, { data })).status()).toBe(401)
  expect((await request.get(`${serverUrl}/dev/alert-provider`)).status()).toBe(404)
})

for (const [path, buttonName] of [
  ['/', 'Share screen'],
  ['/dashboard', 'Sign in'],
]) {
  test(`npm start serves ${path} without a security policy violation`, async ({ page }) => {
    const violations: string[] = []
    page.on('console', (message) => {
      if (/(Security|Permissions).Policy/i.test(message.text())) violations.push(message.text())
    })
    await page.goto(serverUrl + path)
    await expect(page.getByRole('button', { name: buttonName })).toBeVisible()
    expect(violations).toEqual([])
  })
}
