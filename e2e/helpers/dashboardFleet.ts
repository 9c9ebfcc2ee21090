import { randomUUID } from 'node:crypto'
import { createApiClient, type Schemas, unwrapResponse } from '@hallbeam/api-client'
import type { Locator, Page } from '@playwright/test'
import type { AdminSession } from '../support/adminClient'

export const VIEWPORTS = { wide: { width: 1360, height: 800 }, narrow: { width: 375, height: 740 } }

/** Requests a code as an unpaired device would. That device never connects. */
export async function requestPairingCode(serverUrl: string, model = 'Test TV'): Promise<string> {
  const body = { deviceId: randomUUID(), model, appVersion: '1.0.0' }
  const client = createApiClient({ baseUrl: serverUrl })
  return (await unwrapResponse(client.POST('/pairing/code', { body }))).code
}

export async function createDisplay(
  serverUrl: string,
  admin: AdminSession,
  name: string,
  location = '',
): Promise<Schemas['Display']> {
  const body = { code: await requestPairingCode(serverUrl), name, location }
  return unwrapResponse(admin.client.POST('/admin/displays', { body }))
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true })
}

export function getDialogButton(page: Page, name: string): Locator {
  return getButton(page.getByRole('dialog').last(), name)
}

export function getDisplayLinks(page: Page): Locator {
  return page.getByRole('table', { name: 'Displays' }).getByRole('link')
}

/** Returns the link in the open dialog, with `serverUrl` in place of the public origin. */
export async function readAccountLink(page: Page, serverUrl: string): Promise<string> {
  const { pathname, hash } = new URL(await page.getByLabel('One-time link').inputValue())
  return serverUrl + pathname + hash
}

export async function acceptInvitation(
  page: Page,
  url: string,
  name: string,
  password: string,
): Promise<void> {
  await page.goto(url)
  await page.getByLabel('Your name').fill(name)
  await page.getByLabel('Password').fill(password)
  await getButton(page, 'Create account').click()
  await page.getByRole('navigation', { name: 'Main' }).waitFor()
}
