import { ALERT_SCENE_GROUPS } from '../helpers/alertScenes'
import { VIEWPORTS } from '../helpers/dashboardFleet'
import { test } from '../support/fixtures'
import { saveScreenshot } from '../support/screenshot'

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  for (const { name, serverOptions, showScenes } of ALERT_SCENE_GROUPS) {
    test.describe(() => {
      test.use({ viewport, serverOptions })

      test(`dashboard alerts: ${name}, ${viewportName}`, async ({
        dashboard: page,
        server,
        admin,
      }) => {
        async function inspect(sceneName: string): Promise<void> {
          const fullPage = (await page.getByRole('dialog').count()) === 0
          if (fullPage) await page.evaluate(() => window.scrollTo(0, 0))
          await saveScreenshot(page, `dashboard/alerts-${sceneName}-${viewportName}`, { fullPage })
        }
        await showScenes({ page, serverUrl: server.url, admin, inspect })
      })
    })
  }
}
