import { join } from 'node:path'
import type { Page } from '@playwright/test'
import sirv from 'sirv'
import { build } from 'vite'
import { type LocalSite, startLocalSite } from '../support/localSite'
import { getBuildDirectory, REPOSITORY_DIRECTORY } from '../support/paths'

/** Builds and serves the sender page's gallery, which is no part of the page's own build. */
export async function startSenderPageGallery(): Promise<LocalSite> {
  const outputDirectory = `${getBuildDirectory('sender-web')}-gallery`
  await build({
    root: join(REPOSITORY_DIRECTORY, 'sender-web/dev'),
    configFile: false,
    logLevel: 'error',
    build: { outDir: outputDirectory, emptyOutDir: true },
  })
  return startLocalSite(sirv(outputDirectory))
}

/** Opens each entry of either sender's gallery in turn, and yields its ID. */
export async function* visitGalleryEntries(page: Page, siteUrl: string): AsyncGenerator<string> {
  await page.goto(`${siteUrl}/?gallery`)
  await page.getByRole('link').first().waitFor()
  for (const entryId of await page.getByRole('link').allInnerTexts()) {
    await page.goto(`${siteUrl}/?gallery=${entryId}`)
    await page.getByRole('heading').first().waitFor()
    yield entryId
  }
}
