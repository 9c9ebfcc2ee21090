import { spawnSync, type SpawnSyncOptions } from 'node:child_process'

/** Runs a command in the foreground, and exits this process if it fails. */
export function runCommand(
  command: string,
  commandArguments: string[],
  options: SpawnSyncOptions = {},
): void {
  const { status, error } = spawnSync(command, commandArguments, { stdio: 'inherit', ...options })
  if (error) throw error
  if (status !== 0) process.exit(status ?? 1)
}
