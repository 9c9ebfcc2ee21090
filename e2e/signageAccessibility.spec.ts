import { VIEWPORTS } from './helpers/dashboardFleet'
import { SIGNAGE_SCENE_GROUPS } from './helpers/signageScenes'
import { expectNoAxeViolations } from './support/accessibility'
import { expect, test } from './support/fixtures'

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  for (const group of SIGNAGE_SCENE_GROUPS) {
    test.describe(`the signage pages, ${viewportName}`, () => {
      test.use({ viewport, serverOptions: group.serverOptions })

      test(`${group.name}: no axe violation, and no sideways scrolling`, async ({
        page,
        server,
        admin,
      }) => {
        const inspect = (sceneName: string) =>
          test.step(sceneName, async () => {
            await expectNoAxeViolations(page)
            const overflowsPx = await page
              .locator('html, dialog')
              .evaluateAll((elements) =>
                elements.map((element) => element.scrollWidth - element.clientWidth),
              )
            expect(Math.max(...overflowsPx)).toBe(0)
          })
        await group.showScenes({ page, serverUrl: server.url, admin, inspect })
      })
    })
  }
}
