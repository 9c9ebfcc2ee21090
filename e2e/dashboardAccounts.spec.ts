import { unwrapResponse } from '@hallbeam/api-client'
import type { Page } from '@playwright/test'
import {
  acceptInvitation,
  getButton,
  getDialogButton,
  readAccountLink,
} from './helpers/dashboardFleet'
import { DEMO_EMAILS, DEMO_PASSWORD } from './support/adminClient'
import { signIn } from './support/dashboardPage'
import { expect, test as base } from './support/fixtures'

const NEW_PASSWORD = 'four unrelated test words'

const test = base.extend<{ otherPage: Page }>({
  /** A second person's browser. */
  otherPage: async ({ browser }, use) => {
    const page = await browser.newPage()
    await use(page)
    await page.close()
  },
})

function getNavigationLinks(page: Page) {
  return page.getByRole('navigation', { name: 'Main' }).getByRole('link')
}

test('signing in after a wrong password returns to the requested address', async ({
  page,
  server,
}) => {
  const url = `${server.url}/dashboard/activity?days=7`
  await page.goto(url)
  await page.getByLabel('Email').fill(DEMO_EMAILS.administrator)
  await page.getByLabel('Password').fill('not the password')
  await getButton(page, 'Sign in').click()
  await expect(page.getByRole('alert')).toContainText('wrong')

  await page.getByLabel('Password').fill(DEMO_PASSWORD)
  await getButton(page, 'Sign in').click()

  await expect(page).toHaveURL(url)
})

for (const [role, expectedLinks] of [
  ['editor', ['Playlists', 'Media']],
  ['alertSender', ['Alerts']],
  ['operator', ['Organizations']],
] as const) {
  test(`the ${role} role sees only its own pages`, async ({ page, server }) => {
    await signIn(page, server.url, DEMO_EMAILS[role])
    await expect(getNavigationLinks(page)).toHaveText([...expectedLinks, 'Your account'])

    await page.goto(`${server.url}/dashboard/settings`)

    await expect(page.getByRole('heading', { name: 'No access' })).toBeVisible()
  })
}

test('an invitation works once, and removing the person ends their access', async ({
  dashboard,
  otherPage,
  server,
}) => {
  await dashboard.goto(`${server.url}/dashboard/settings/people`)
  await getButton(dashboard, 'Invite person').click()
  await dashboard.getByLabel('Email').fill('library@example.edu')
  await getButton(dashboard, 'Create invitation').click()
  const invitationUrl = await readAccountLink(dashboard, server.url)
  await acceptInvitation(otherPage, invitationUrl, 'Library Desk', NEW_PASSWORD)

  await dashboard.reload()
  await getButton(dashboard, 'Remove Library Desk').click()
  await getDialogButton(dashboard, 'Remove').click()

  await expect(otherPage.getByRole('dialog', { name: 'signed out' })).toBeVisible()
  await otherPage.goto(invitationUrl)
  await expect(otherPage.getByText('This link no longer works')).toBeVisible()
})

test('signing in again after the session ends keeps the unsaved input', async ({ dashboard }) => {
  await dashboard.getByRole('link', { name: 'Settings' }).click()
  await dashboard.getByLabel('Organization name').fill('Riverside District')
  await dashboard.context().clearCookies()
  await dashboard.keyboard.press('Enter')

  await dashboard.getByLabel('Password').fill(DEMO_PASSWORD)
  await getButton(dashboard, 'Sign in').click()
  await getButton(dashboard, 'Save changes').click()

  await expect(dashboard.getByRole('navigation', { name: 'Main' })).toContainText(
    'Riverside District',
  )
})

test('a reset link sets a new password', async ({ dashboard, otherPage, server }) => {
  await dashboard.goto(`${server.url}/dashboard/settings/people`)
  await dashboard
    .getByRole('row', { name: DEMO_EMAILS.editor })
    .getByRole('button', { name: 'Password reset link' })
    .click()

  await otherPage.goto(await readAccountLink(dashboard, server.url))
  await otherPage.getByLabel('Password').fill(NEW_PASSWORD)
  await getButton(otherPage, 'Save password').click()

  await expect(otherPage.getByRole('heading', { name: 'Playlists', exact: true })).toBeVisible()
})

test('a changed password signs in after signing out', async ({ dashboard, server }) => {
  await dashboard.getByRole('link', { name: 'Your account' }).click()
  await dashboard.getByLabel('Current password').fill(DEMO_PASSWORD)
  await dashboard.getByLabel('New password').fill(NEW_PASSWORD)
  await getButton(dashboard, 'Change password').click()
  await dashboard.getByText('Password changed').waitFor()
  await getButton(dashboard, 'Sign out').click()
  await getButton(dashboard, 'Sign in').waitFor()

  await signIn(dashboard, server.url, DEMO_EMAILS.administrator, NEW_PASSWORD)

  await expect(dashboard.getByRole('heading', { name: 'Displays', exact: true })).toBeVisible()
})

test('organization settings are saved and appear in the audit log', async ({
  admin,
  dashboard,
  server,
}) => {
  await dashboard.getByRole('link', { name: 'Settings' }).click()
  await dashboard.getByLabel('Organization name').fill('Riverside District')
  await dashboard.getByLabel('Accent color').fill('#3366CC')
  await dashboard.getByLabel('Alert language').selectOption('Spanish')
  await dashboard.getByLabel('Admin PIN').fill('135790')
  await dashboard.getByLabel('Minimum app version').fill('two')
  await getButton(dashboard, 'Save changes').click()
  await expect(dashboard.getByLabel('Minimum app version')).toHaveAccessibleDescription(
    /Use a version/,
  )

  await dashboard.getByLabel('Minimum app version').fill('2.0.0')
  await getButton(dashboard, 'Save changes').click()

  await expect(dashboard.getByRole('navigation', { name: 'Main' })).toContainText(
    'Riverside District',
  )
  expect(await unwrapResponse(admin.client.GET('/admin/organization'))).toMatchObject({
    accentColor: '#3366CC',
    alertLanguage: 'es',
    adminPin: '135790',
    minimumAppVersion: '2.0.0',
  })
  await dashboard.goto(`${server.url}/dashboard/activity/audit-log`)
  await expect(dashboard.getByRole('row', { name: /minimum app version/ })).toContainText(
    DEMO_EMAILS.administrator,
  )
})

test("the operator's past-due status shows the administrator the days of grace", async ({
  dashboard,
  otherPage,
  server,
}) => {
  await signIn(otherPage, server.url, DEMO_EMAILS.operator)
  await otherPage.getByRole('button', { name: /^Edit/ }).click()
  await otherPage.getByRole('radio', { name: 'Past due' }).check()
  await getButton(otherPage, 'Save changes').click()
  await otherPage.getByText('Past due · 7 days left').waitFor()

  await dashboard.goto(`${server.url}/dashboard/settings`)

  await expect(dashboard.getByRole('region', { name: 'Subscription' })).toContainText(
    '7 days of grace left',
  )
})
