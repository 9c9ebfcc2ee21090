import { createBackup } from '../backup/backup.js'
import { runCopyCommand } from './runCopyCommand.js'

await runCopyCommand('backup', createBackup)
