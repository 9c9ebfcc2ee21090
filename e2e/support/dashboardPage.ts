import type { Page } from '@playwright/test'
import { DEMO_EMAILS, DEMO_PASSWORD } from './adminClient'

export async function signIn(
  page: Page,
  serverUrl: string,
  email = DEMO_EMAILS.administrator,
  password = DEMO_PASSWORD,
): Promise<void> {
  await page.goto(`${serverUrl}/dashboard/sign-in`)
  await page.getByLabel('Email').fill(email)
  await page.getByLabel('Password', { exact: true }).fill(password)
  await page.getByRole('button', { name: 'Sign in' }).click()
  await page.waitForURL((url) => !url.pathname.endsWith('/sign-in'))
}
