// Usage: npm run screenshots -- DIRECTORY
import { resolve } from 'node:path'
import { runCommand } from './runCommand'

const outputDirectory = process.argv[2]
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- DIRECTORY')
  process.exit(2)
}

runCommand('npm', ['run', 'build:test'])
runCommand('npx', ['playwright', 'test', '--project', 'screenshots'], {
  env: { ...process.env, SCREENSHOT_DIRECTORY: resolve(outputDirectory) },
})
