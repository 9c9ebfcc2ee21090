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

/** Stands in for a phone's camera with a gray stream that has `picture`, if any, at its center. */
export async function installCamera(page: Page, picture?: Buffer): Promise<void> {
  await page.evaluate(
    async (bytes) => {
      const bitmap = bytes && (await createImageBitmap(new Blob([new Uint8Array(bytes)])))
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 })
      const context = Object.assign(canvas.getContext('2d')!, { fillStyle: 'gray' })
      setInterval(() => {
        context.fillRect(0, 0, canvas.width, canvas.height)
        if (bitmap) context.drawImage(bitmap, 180, 100, 280, 280)
      }, 100)
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream()
    },
    picture && [...picture],
  )
}
