import { VIEWPORTS } from '../helpers/dashboardFleet'
import { listSceneGroups } from '../helpers/dashboardScenes'
import { test } from '../support/fixtures'
import { saveScreenshot } from '../support/screenshot'

const MAXIMUM_HEIGHT_PX = 2600

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  for (const { name, serverOptions, showScenes } of listSceneGroups()) {
    test.describe(() => {
      test.use({ viewport, serverOptions })

      test(`dashboard: ${name}, ${viewportName}`, async ({ page, server, admin }) => {
        async function inspect(sceneName: string): Promise<void> {
          // A full-page capture would leave the sticky bars in the middle of the picture.
          const pageHeight = await page.evaluate(() => document.documentElement.scrollHeight)
          if ((await page.getByRole('dialog').count()) === 0) {
            await page.setViewportSize({
              ...viewport,
              height: Math.min(pageHeight, MAXIMUM_HEIGHT_PX),
            })
            await page.evaluate(() => window.scrollTo(0, 0))
          }
          await saveScreenshot(page, `dashboard/${sceneName}-${viewportName}`)
          await page.setViewportSize(viewport)
        }
        await showScenes({ page, serverUrl: server.url, admin, inspect })
      })
    })
  }
}
