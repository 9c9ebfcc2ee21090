import { existsSync, rmSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { describe, expect, it } from 'vitest'
import { uploadSampleImage } from '../../test/fleet.js'
import { createTemporaryDirectory } from '../../test/temporaryDirectory.js'
import { startTestServer } from '../../test/testServer.js'
import { getDataPaths } from '../platform/settings.js'
import { createBackup, restoreBackup } from './backup.js'

async function startWithMedia() {
  const server = await startTestServer({ isOnDisk: true })
  const organization = server.createOrganization()
  return {
    ...organization.administrator,
    settings: server.context.settings,
    mediaId: await uploadSampleImage(organization),
    backupDirectory: createTemporaryDirectory(),
    restoreDirectory: createTemporaryDirectory(),
  }
}

describe('a backup', () => {
  it.each(['file', 'thumbnail'])('restores the %s of an upload', async (variant) => {
    const { settings, mediaId, cookie, request, backupDirectory, restoreDirectory } =
      await startWithMedia()
    await createBackup(settings, backupDirectory)
    await restoreBackup(backupDirectory, getDataPaths(restoreDirectory))

    const environment = { DATA_DIRECTORY: restoreDirectory }
    const restored = await startTestServer({ isOnDisk: true, environment })
    const mediaPath = `/admin/media/${mediaId}/${variant}`
    const download = await restored.request.get(mediaPath).set('Cookie', cookie).expect(200)
    expect(download.body).toEqual((await request.get(mediaPath)).body)
  })

  it('completes but names a media file that is missing', async () => {
    const { settings, mediaId, backupDirectory } = await startWithMedia()
    rmSync(path.join(settings.mediaDirectory, mediaId))
    expect(await createBackup(settings, backupDirectory)).toEqual({ damagedFileNames: [mediaId] })
    expect(existsSync(getDataPaths(backupDirectory).databasePath)).toBe(true)
  })

  it('does not overwrite an earlier backup', async () => {
    const { settings, backupDirectory } = await startWithMedia()
    await createBackup(settings, backupDirectory)
    await expect(createBackup(settings, backupDirectory)).rejects.toThrow('must be empty')
  })
})

describe('a restore', () => {
  it('does not overwrite a database', async () => {
    const { settings, backupDirectory } = await startWithMedia()
    await createBackup(settings, backupDirectory)
    await expect(restoreBackup(backupDirectory, settings)).rejects.toThrow('already has a database')
  })

  it('names a media file whose checksum is wrong', async () => {
    const { settings, mediaId, backupDirectory, restoreDirectory } = await startWithMedia()
    await createBackup(settings, backupDirectory)
    writeFileSync(path.join(getDataPaths(backupDirectory).mediaDirectory, mediaId), 'corrupt')
    const result = await restoreBackup(backupDirectory, getDataPaths(restoreDirectory))
    expect(result).toEqual({ damagedFileNames: [mediaId] })
  })

  it('refuses an incomplete or corrupt backup, and writes nothing', async () => {
    const backupDirectory = createTemporaryDirectory()
    const target = getDataPaths(createTemporaryDirectory())
    await expect(restoreBackup(backupDirectory, target)).rejects.toThrow('not a complete backup')
    writeFileSync(getDataPaths(backupDirectory).databasePath, 'x'.repeat(4096))
    await expect(restoreBackup(backupDirectory, target)).rejects.toThrow('is corrupt')
    expect(existsSync(target.databasePath)).toBe(false)
  })
})
