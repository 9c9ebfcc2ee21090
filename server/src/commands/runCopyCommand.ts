import path from 'node:path'
import type { CopyResult } from '../backup/backup.js'
import { loadEnvironment, runEntryPoint } from '../platform/entryPoint.js'
import { parseDataPaths, type DataPaths } from '../platform/settings.js'

/** Runs `npm run <commandName> -- DIRECTORY`. The exit status is 1 if a media file was damaged. */
export function runCopyCommand(
  commandName: string,
  copy: (dataPaths: DataPaths, directory: string) => Promise<CopyResult>,
): Promise<void> {
  return runEntryPoint(async () => {
    const [argument, ...extraArguments] = process.argv.slice(2)
    if (!argument || extraArguments.length > 0) {
      throw new Error(`Usage: npm run ${commandName} -- DIRECTORY`)
    }
    // npm runs a script in the package's directory, and sets INIT_CWD to the caller's.
    const directory = path.resolve(process.env.INIT_CWD ?? '', argument)
    const { damagedFileNames } = await copy(parseDataPaths(loadEnvironment()), directory)
    if (damagedFileNames.length > 0) {
      throw new Error(
        `The ${commandName} finished, but these media files are missing or corrupt:\n${damagedFileNames.join('\n')}`,
      )
    }
    console.log(`The ${commandName} finished: ${directory}`)
  })
}
