import { once } from 'node:events'
import { readdirSync } from 'node:fs'
import { request } from 'node:http'
import { join } from 'node:path'
import { unwrapResponse } from '@hallbeam/api-client'
import sharp from 'sharp'
import { getButton, getDialogButton } from './helpers/dashboardFleet'
import {
  chooseFiles,
  dispatchFileDrag,
  getFileTile,
  readMediaFixture,
} from './helpers/signageLibrary'
import { expect, test } from './support/fixtures'

const UPLOAD_PATTERN = /\/admin\/media\?fileName/

test.describe('the Media page', () => {
  test.beforeEach(async ({ dashboard }) => {
    await dashboard.getByRole('link', { name: 'Media' }).click()
    await dashboard.getByText('Drop images and videos here').waitFor()
  })

  test('uploads a dropped file, which can be renamed and downloaded', async ({ dashboard }) => {
    await dispatchFileDrag(
      dashboard,
      'drop',
      readMediaFixture('photo.heic', '運動会 #1 & more.HEIC'),
    )
    await getFileTile(dashboard, '運動会 #1 & more.HEIC').click()
    await getButton(dashboard, 'Rename').click()
    await dashboard.getByLabel('Name', { exact: true }).fill('Sports day.HEIC')
    await getDialogButton(dashboard, 'Rename').click()
    await dashboard.getByRole('heading', { name: 'Sports day.HEIC' }).waitFor()

    const download = dashboard.waitForEvent('download')
    await dashboard.getByRole('link', { name: 'Download' }).click()
    expect((await download).suggestedFilename()).toBe('Sports day.jpeg')
  })

  test('stores a frame of each video as its thumbnail', async ({ dashboard, server, admin }) => {
    const files = ['vp9-opus.webm', 'vp8-streamed.webm'].map((name) => readMediaFixture(name))
    await chooseFiles(dashboard, files)
    for (const { name } of files) await getFileTile(dashboard, name).locator('img').waitFor()

    for (const { id } of (await unwrapResponse(admin.client.GET('/admin/media'))).items) {
      const response = await fetch(`${server.url}/admin/media/${id}/thumbnail`, {
        headers: admin.headers,
      })
      const { channels } = await sharp(await response.arrayBuffer()).stats()
      expect(channels[0]?.stdev).toBeGreaterThan(50)
    }
  })

  test('says why a file is refused, and uploads the others', async ({ dashboard }) => {
    await chooseFiles(dashboard, [readMediaFixture('prores.mov'), readMediaFixture('photo.heic')])
    await expect(dashboard.getByRole('alert')).toContainText('ProRes video. Export it as an MP4')
    await expect(getFileTile(dashboard, 'photo.heic')).toBeVisible()
  })

  test('retries an upload that lost its connection', async ({ dashboard }) => {
    await dashboard.route(UPLOAD_PATTERN, (route) => route.abort(), { times: 1 })
    await chooseFiles(dashboard, [readMediaFixture('photo.heic')])
    await getButton(dashboard, 'Retry photo.heic').click()
    await expect(getFileTile(dashboard, 'photo.heic')).toBeVisible()
  })

  test('shows progress, keeps uploading on another page, and cancels', async ({
    dashboard,
    server,
  }) => {
    const session = await dashboard.context().newCDPSession(dashboard)
    const conditions = {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: 100_000,
    }
    await session.send('Network.enable')
    await session.send('Network.emulateNetworkConditions', conditions)
    await chooseFiles(dashboard, [
      { name: 'long.mp4', mimeType: 'video/mp4', buffer: Buffer.alloc(40_000_000) },
    ])
    await dashboard.getByRole('link', { name: 'Playlists', exact: true }).click()
    await dashboard.getByText('No playlists yet').waitFor()
    await dashboard.getByRole('link', { name: 'Media' }).click()

    await expect(
      dashboard.getByRole('progressbar', { name: 'Uploading long.mp4' }),
    ).toHaveAttribute('value', /^[1-9]/)
    await getButton(dashboard, 'Cancel long.mp4').click()
    await expect(dashboard.getByRole('list', { name: 'Uploads' })).toBeHidden()
    await expect.poll(() => readdirSync(join(server.dataDirectory, 'media/uploads'))).toEqual([])
  })
})

test('a server that is killed during an upload starts again without its remains', async ({
  server,
  admin,
}) => {
  const listStagedFiles = () => readdirSync(join(server.dataDirectory, 'media/uploads'))
  const headers = { ...admin.headers, 'Content-Length': 1_000_000 }
  const upload = request(`${server.url}/admin/media?fileName=clip.mp4`, { method: 'POST', headers })
  const disconnection = once(upload, 'error')
  upload.write(Buffer.alloc(1000))
  await expect.poll(listStagedFiles).not.toEqual([])

  await server.stop('SIGKILL')
  await disconnection
  await server.start()
  expect(listStagedFiles()).toEqual([])
})
