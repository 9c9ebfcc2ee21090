import { restoreBackup } from '../backup/backup.js'
import { runCopyCommand } from './runCopyCommand.js'

await runCopyCommand('restore', (dataPaths, directory) => restoreBackup(directory, dataPaths))
