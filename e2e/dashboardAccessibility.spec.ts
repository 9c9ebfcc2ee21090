import { getButton, requestPairingCode, VIEWPORTS } from './helpers/dashboardFleet'
import { listSceneGroups } from './helpers/dashboardScenes'
import { expectNoAxeViolations } from './support/accessibility'
import { expect, test } from './support/fixtures'

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  for (const { name, serverOptions, showScenes } of listSceneGroups()) {
    test.describe(() => {
      test.use({ viewport, serverOptions })

      test(`${name}: every state passes axe and fits the ${viewportName} viewport`, async ({
        page,
        server,
        admin,
      }) => {
        function inspect(sceneName: string): Promise<void> {
          return test.step(sceneName, async () => {
            await expectNoAxeViolations(page)
            const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth)
            expect(contentWidth).toBeLessThanOrEqual(viewport.width)
          })
        }
        await showScenes({ page, serverUrl: server.url, admin, inspect })
      })
    })
  }
}

test('a display can be paired with the keyboard alone', async ({ dashboard, server }) => {
  const { keyboard } = dashboard
  await dashboard.getByText('No displays yet').waitFor()
  await dashboard.reload()
  await dashboard.getByText('No displays yet').waitFor()

  for (const key of ['Tab', 'Enter', 'Tab', 'Tab', 'Enter']) await keyboard.press(key)
  await expect(dashboard.getByLabel('Pairing code')).toBeFocused()
  await keyboard.type(await requestPairingCode(server.url))
  for (const key of ['Tab', 'Tab']) await keyboard.press(key)
  await keyboard.type('Library')
  await keyboard.press('Enter')
  await dashboard.getByText('Library is paired').waitFor()
  await keyboard.press('Escape')

  await expect(getButton(dashboard, 'Add display')).toBeFocused()
})

test('repeated Escape presses never discard typed text', async ({ dashboard }) => {
  await getButton(dashboard, 'Add display').click()
  await dashboard.getByLabel('Name', { exact: true }).fill('Library')

  for (let pressIndex = 0; pressIndex < 6; pressIndex += 1) await dashboard.keyboard.press('Escape')

  await expect(dashboard.getByLabel('Name', { exact: true })).toBeVisible()
  await expect(dashboard.getByLabel('Name', { exact: true })).toHaveValue('Library')
})
