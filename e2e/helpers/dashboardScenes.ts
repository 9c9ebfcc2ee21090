import { unwrapResponse } from '@hallbeam/api-client'
import type { Page } from '@playwright/test'
import { type AdminSession, DEMO_EMAILS } from '../support/adminClient'
import { signIn } from '../support/dashboardPage'
import { setSubscriptionStatus } from '../support/devRoutes'
import { expect } from '../support/fixtures'
import {
  createDisplay,
  getButton,
  getDialogButton,
  getDisplayLinks,
  installCamera,
  readAccountLink,
  requestPairingCode,
} from './dashboardFleet'

const LONGEST_NAME = 'Performing Arts Centre Rehearsal and Broadcast Studio Number'
const LONGEST_LOCATION =
  'Northwest Regional Campus · Science, Technology, Engineering and Mathematics Building · Third Floor · East Wing Corridor'
const DISPLAY_LIST_PATTERN = /\/admin\/displays[?/]/

interface SceneContext {
  page: Page
  serverUrl: string
  admin: AdminSession
  /** Called with the name of each state once it is on screen. */
  inspect(name: string): Promise<void>
}

interface SceneGroup {
  hasDemoContent: boolean
  email?: string
  show(context: SceneContext): Promise<void>
}

async function openPage(
  { page, serverUrl }: SceneContext,
  path: string,
  text: string,
): Promise<void> {
  await page.goto(`${serverUrl}/dashboard${path}`)
  await page.getByRole('main').getByText(text).filter({ visible: true }).first().waitFor()
}

/** Every state of the dashboard's own pages, for the screenshots and the accessibility test. */
const SCENE_GROUPS: Record<string, SceneGroup> = {
  'first run': {
    hasDemoContent: false,
    async show(context) {
      const { page, serverUrl, inspect } = context
      await page.getByText('No displays yet').waitFor()
      await inspect('displays-empty')
      await openPage(context, '/activity', 'No presentations')
      await inspect('activity-empty')
      await openPage(context, '/missing', 'nothing at this address')
      await inspect('not-found')
      await openPage(context, '/displays', 'No displays yet')
      await getButton(page, 'Add display').click()
      await installCamera(page)
      await getButton(page, 'Scan').click()
      await page.getByText('Point the camera').waitFor()
      await inspect('add-display-scanning')
      await getButton(page, 'Type it').click()
      await page.getByLabel('Pairing code').fill('k7m 4qx')
      await page.getByLabel('Name', { exact: true }).fill('Room 204')
      await getButton(page, 'Pair display').click()
      await page.getByRole('dialog').getByRole('alert').waitFor()
      await inspect('add-display-wrong-code')
      await page.getByLabel('Pairing code').fill(await requestPairingCode(serverUrl))
      await getButton(page, 'Pair display').click()
      await page.getByText('Room 204 is paired').waitFor()
      await inspect('add-display-paired')
    },
  },

  'display list': {
    hasDemoContent: true,
    async show(context) {
      const { page, inspect } = context
      await page.getByText('Get started').waitFor()
      await getButton(page, 'Hide').click()
      await openPage(context, '/displays?sort=status', 'Gym entrance')
      await inspect('displays')
      await page.getByLabel('Select Gym entrance').check()
      await page.getByLabel('Select Library').check()
      await inspect('displays-selection')
      await getButton(page, 'Mirroring').click()
      await inspect('bulk-mirroring')
      await getDialogButton(page, 'Cancel').click()
      await getButton(page, 'Restart').click()
      await inspect('bulk-confirmation')
      await getDialogButton(page, 'Restart').click()
      await page.getByLabel('Result for each display').waitFor()
      await inspect('bulk-results')
      await openPage(context, '/displays?search=observatory', 'No display matches')
      await inspect('displays-no-match')
    },
  },

  'one display': {
    hasDemoContent: true,
    async show({ page, inspect }) {
      await getDisplayLinks(page).getByText('Room 202').click()
      await page.getByText('Right now').waitFor()
      await inspect('display')
      for (const tab of ['Presentations', 'Logs', 'Changes']) {
        await page.getByRole('link', { name: tab }).click()
        await page.getByRole('table', { name: tab === 'Presentations' ? tab : /log/i }).waitFor()
        await inspect(`display-${tab.toLowerCase()}`)
      }
      await page.getByRole('main').getByRole('link', { name: 'Displays' }).click()
      await getDisplayLinks(page).getByText('Gym entrance').click()
      await page.getByLabel('Wi-Fi name').fill('Staff')
      await inspect('display-offline-edited')
      await getButton(page, 'Replace device').click()
      await inspect('replace-device')
    },
  },

  'activity and settings': {
    hasDemoContent: true,
    async show(context) {
      const { page, serverUrl, inspect } = context
      await openPage(context, '/activity', 'Busiest rooms')
      await inspect('activity')
      await openPage(context, '/activity/audit-log', 'Paired')
      await inspect('audit-log')
      await openPage(context, '/settings', 'Name and look')
      await inspect('settings')
      await openPage(context, '/account', 'Profile')
      await inspect('account')
      await openPage(context, '/settings/people', DEMO_EMAILS.editor)
      await inspect('people')
      await getButton(page, 'Invite person').click()
      await page.getByLabel('Email').fill('office@example.edu')
      await page.getByRole('radio', { name: 'Alert sender' }).check()
      await page.getByRole('checkbox', { name: 'Athletics' }).check()
      await inspect('invite-person')
      await getButton(page, 'Create invitation').click()
      const invitationUrl = await readAccountLink(page, serverUrl)
      await inspect('invitation-link')
      await page.context().clearCookies()
      await page.evaluate(() =>
        document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
      )
      await page.getByText('You’ve been signed out').waitFor()
      await inspect('session-ended')
      await page.goto(invitationUrl)
      await page.getByLabel('Your name').waitFor()
      await inspect('invitation')
      await openPage(context, '/reset#expired', 'no longer works')
      await inspect('link-expired')
      await openPage(context, '/sign-in', 'Forgot your password')
      await inspect('sign-in')
    },
  },

  'failures and longest text': {
    hasDemoContent: false,
    async show(context) {
      const { page, serverUrl, admin, inspect } = context
      const display = await createDisplay(serverUrl, admin, LONGEST_NAME, LONGEST_LOCATION)
      await unwrapResponse(
        admin.client.PATCH('/admin/organization', {
          body: { name: LONGEST_LOCATION.slice(0, 80) },
        }),
      )
      await setSubscriptionStatus(serverUrl, 'past_due')
      await openPage(context, `/displays/${display.id}`, 'Right now')
      await inspect('display-longest-text')
      await openPage(context, '/displays', LONGEST_NAME)
      await inspect('displays-longest-text')
      await setSubscriptionStatus(serverUrl, 'active')

      await page.route(DISPLAY_LIST_PATTERN, () => {})
      await openPage(context, '/displays', 'Get started')
      await inspect('displays-loading')
      const error = { code: 'internal_error', message: 'Something went wrong on the server.' }
      await page.route(DISPLAY_LIST_PATTERN, (route) =>
        route.fulfill({ status: 500, json: { error } }),
      )
      await openPage(context, '/displays', 'This didn’t load')
      await inspect('displays-error')
      await page.route(DISPLAY_LIST_PATTERN, (route) => route.abort())
      await openPage(context, '/displays', 'Can’t reach the server')
      await inspect('displays-offline')
    },
  },

  operator: {
    hasDemoContent: true,
    email: DEMO_EMAILS.operator,
    async show({ page, inspect }) {
      await page.getByRole('table').waitFor()
      await inspect('organizations')
      if (await getButton(page, 'Menu').isVisible()) {
        await getButton(page, 'Menu').click()
        await inspect('menu')
        await getButton(page, 'Menu').click()
      }
      await getButton(page, 'New organization').click()
      await inspect('new-organization')
    },
  },
}

export function listSceneGroups() {
  return Object.entries(SCENE_GROUPS).map(([name, { hasDemoContent, email, show }]) => ({
    name,
    serverOptions: { environment: { DEMO_CONTENT: hasDemoContent ? '1' : '' } },
    async showScenes(context: SceneContext): Promise<void> {
      await signIn(context.page, context.serverUrl, email)
      await expect(context.page.getByRole('heading', { level: 1 })).not.toHaveText('Sign in')
      await show(context)
    },
  }))
}
