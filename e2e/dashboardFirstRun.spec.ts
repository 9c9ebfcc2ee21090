import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import {
  acceptInvitation,
  getButton,
  getDialogButton,
  readAccountLink,
} from './helpers/dashboardFleet'
import { readPairingCode } from './support/displayPage'
import { expect, test } from './support/fixtures'
import { SERVER_DIRECTORY } from './support/paths'
import type { ServerProcess } from './support/serverProcess'

// Production requires an HTTPS address. The test never connects to it: it browses localhost.
const PUBLIC_URL = 'https://hallbeam.example.edu'
const PASSWORD = 'four unrelated test words'

test.use({ serverOptions: { entry: 'production', environment: { PUBLIC_URL } } })

/** Runs the documented command, and returns the invitation link that it prints last. */
async function createOperator(server: ServerProcess, email: string): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/commands/createOperator.ts', email],
    {
      cwd: SERVER_DIRECTORY,
      env: server.environment,
    },
  )
  return stdout.trim().split('\n').at(-1).replace(PUBLIC_URL, server.url)
}

test('an empty production server reaches its first drill through the pages alone', async ({
  page,
  server,
  openReceiver,
}) => {
  const navigation = page.getByRole('navigation', { name: 'Main' })

  const invitationUrl = await test.step('the operator creates an organization', async () => {
    await acceptInvitation(
      page,
      await createOperator(server, 'operations@example.org'),
      'Operations',
      PASSWORD,
    )
    await expect(page.getByText('No organizations yet')).toBeVisible()
    await getButton(page, 'New organization').click()
    await page.getByLabel('Name').fill('Riverside District')
    await getButton(page, 'Create organization').click()
    await page.getByLabel('Email').fill('it@example.org')
    await getButton(page, 'Create invitation').click()
    return readAccountLink(page, server.url)
  })

  await test.step('the administrator accepts the invitation', async () => {
    await page.context().clearCookies()
    await acceptInvitation(page, invitationUrl, 'IT Office', PASSWORD)
    await expect(navigation).toContainText('Riverside District')
    await expect(page.getByText('0 of 4 steps done')).toBeVisible()
  })

  const receiver = await openReceiver()

  await test.step('the administrator pairs a display', async () => {
    await getButton(page, 'Pair a display').click()
    await page.getByLabel('Pairing code').fill(await readPairingCode(receiver))
    await page.getByLabel('Name', { exact: true }).fill('Main hall')
    await getButton(page, 'Pair display').click()
    await getDialogButton(page, 'Done').click()
    await expect(receiver.getByText('Ready to present')).toBeVisible()
  })

  await test.step('the administrator makes a playlist and assigns it', async () => {
    await page.getByRole('link', { name: 'Make a playlist' }).click()
    await getButton(page, 'New playlist').click()
    await page.getByLabel('Name').fill('Morning')
    await page.keyboard.press('Enter')
    await getButton(page, 'Add template').click()
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /Welcome/ })
      .click()
    await page.getByLabel('Title', { exact: true }).fill('Doors open at eight')
    await getButton(page, 'Save').click()
    await expect(getButton(page, 'Save')).toBeHidden()

    await navigation.getByRole('link', { name: 'Displays' }).click()
    await page.getByLabel('Select Main hall').check()
    await getButton(page, 'Playlist').first().click()
    await page.getByRole('dialog').getByRole('combobox').selectOption('Morning')
    await getDialogButton(page, 'Apply').click()
    await getDialogButton(page, 'Done').click()
    await expect(receiver.getByText('Doors open at eight').first()).toBeVisible()
  })

  await test.step('the administrator links a provider', async () => {
    await page.getByRole('link', { name: 'Link a provider' }).click()
    await getButton(page, 'Link provider').first().click()
    await page.getByLabel('Name', { exact: true }).fill('Campus safety')
    await getDialogButton(page, 'Link provider').click()
    await getDialogButton(page, 'Done').click()
    await navigation.getByRole('link', { name: 'Displays' }).click()
    await expect(page.getByText('3 of 4 steps done')).toBeVisible()
  })

  await test.step('the administrator runs a drill', async () => {
    await page.getByRole('link', { name: 'Run a drill' }).click()
    await page.getByLabel('Headline').fill('Evacuation practice')
    await getButton(page, 'Review and send').click()
    await getButton(page, 'Send drill now').click()
    await expect(receiver.getByTestId('alert-overlay')).toContainText('Evacuation practice')
    await expect(receiver.getByTestId('alert-overlay')).toContainText('DRILL')
  })

  await navigation.getByRole('link', { name: 'Displays' }).click()
  await expect(page.getByRole('row', { name: /Main hall/ })).toContainText('Showing alert')
  await expect(page.getByText('Get started')).toBeHidden()
})
