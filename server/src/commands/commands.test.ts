import { describe, expect, it } from 'vitest'
import { redeemLink } from '../../test/accounts.js'
import { startPairedServer } from '../../test/fleet.js'
import { readBody, readSync } from '../../test/responses.js'
import { runScript } from '../../test/runScript.js'
import { createTemporaryDirectory } from '../../test/temporaryDirectory.js'
import { startTestServer, TEST_PUBLIC_URL, type TestServer } from '../../test/testServer.js'

function runCommand(name: string, argument: string, dataDirectory: string) {
  const environment = { PUBLIC_URL: TEST_PUBLIC_URL, DATA_DIRECTORY: dataDirectory }
  return runScript(`src/commands/${name}.ts`, [argument], environment)
}

function createOperator(server: TestServer, email: string) {
  server.clock.set(Date.now())
  return runCommand('createOperator', email, server.context.settings.dataDirectory)
}

describe('create-operator', () => {
  it('prints a link that signs the first operator in, while the server runs', async () => {
    const server = await startTestServer({ isOnDisk: true })
    const { stdout } = await createOperator(server, 'Operations@example.edu')
    const url = stdout.trim().split('\n').at(-1) ?? ''
    expect(await readBody(redeemLink(server, { url }))).toMatchObject({
      user: { email: 'operations@example.edu', role: 'operator' },
      organization: null,
    })
  })

  it('refuses the email of a user who has another role', async () => {
    const server = await startTestServer({ isOnDisk: true })
    const { email } = server.createOrganization().administrator
    expect(await createOperator(server, email)).toMatchObject({
      exitCode: 1,
      stderr: `${email} already has the role administrator\n`,
    })
  })
})

describe('backup and restore', () => {
  it('move a running server’s displays to a new data directory', async () => {
    const { server, display } = await startPairedServer({ isOnDisk: true })
    const [backupDirectory, dataDirectory] = [
      createTemporaryDirectory(),
      createTemporaryDirectory(),
    ]
    const backup = await runCommand(
      'backup',
      backupDirectory,
      server.context.settings.dataDirectory,
    )
    const restore = await runCommand('restore', backupDirectory, dataDirectory)
    expect([backup.exitCode, restore.exitCode]).toEqual([0, 0])

    const restored = await startTestServer({
      isOnDisk: true,
      environment: { DATA_DIRECTORY: dataDirectory },
    })
    const sync = restored.request.get('/display/sync').auth(display.credential, { type: 'bearer' })
    expect(await readBody(sync)).toEqual(await readSync(display))
  })
})

describe('the production entry', () => {
  it('stops with a message that names an unsafe setting', async () => {
    const result = await runScript('src/main.ts', [], { PUBLIC_URL: 'http://hallbeam.example.edu' })
    expect(result.exitCode).toBe(1)
    expect(result.stderr).toContain('PUBLIC_URL: must use https')
  })
})
