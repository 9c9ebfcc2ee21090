import type { Page } from '@playwright/test'
import { VIEWPORTS } from '../helpers/dashboardFleet'
import { SIGNAGE_SCENE_GROUPS } from '../helpers/signageScenes'
import { test } from '../support/fixtures'
import { saveScreenshot } from '../support/screenshot'

/** Thumbnails load lazily, so only those in view are awaited. */
async function waitForImages(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) => image.complete || image.getBoundingClientRect().top > innerHeight,
    ),
  )
}

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  for (const group of SIGNAGE_SCENE_GROUPS) {
    test.describe(`signage pages, ${viewportName}`, () => {
      test.use({ viewport, serverOptions: group.serverOptions })

      test(group.name, async ({ page, server, admin }) => {
        await group.showScenes({
          page,
          serverUrl: server.url,
          admin,
          async inspect(sceneName) {
            await waitForImages(page)
            await saveScreenshot(page, `dashboard/${sceneName}-${viewportName}`)
          },
        })
      })
    })
  }
}
