import { execFile } from 'node:child_process'
import { fileURLToPath } from 'node:url'
import type { Environment } from '../src/platform/settings.js'

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))

export interface ScriptResult {
  exitCode: number | null
  stdout: string
  stderr: string
}

/** Runs a TypeScript entry point in a child process, until it exits. */
export function runScript(
  scriptPath: string,
  scriptArguments: string[],
  environment: Environment,
): Promise<ScriptResult> {
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', scriptPath, ...scriptArguments],
      { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment } },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    )
  })
}
