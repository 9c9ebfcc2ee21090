// Usage: npm run check:native --workspace sender-app
// Exports the Android and iOS bundles, runs both prebuilds, and asserts on what they produce.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { EXPO_ENVIRONMENT } from '../../scripts/expoEnvironment'
import { runCommand } from '../../scripts/runCommand'
import { checkAndroidProject } from './checkAndroidProject'
import { checkIosProject } from './checkIosProject'

const APP_DIRECTORY = join(__dirname, '..')
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'targets']
const REAL_ADAPTERS = ['nativeSenderDevice', 'zeroconfDiscovery', 'cameraQrScanner', 'nativeSystem']
const LOCAL_MODULES = { android: 'HeadlessTaskModule', apple: 'ScreenBroadcastModule' }
const STAND_IN_PATH_PATTERN = /\/(dev|test|sender-web)\/|\.test\./

function runExpo(directory: string, expoArguments: string[]): void {
  runCommand('npx', ['expo', ...expoArguments], {
    cwd: directory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: '1' },
  })
}

function checkBundles(outputDirectory: string): void {
  // The Hermes compiler has no Linux Arm build. The source maps list every bundled module.
  const options = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory]
  runExpo(APP_DIRECTORY, ['export', '--platform', 'android', '--platform', 'ios', ...options])

  for (const platform of ['android', 'ios']) {
    const bundleDirectory = join(outputDirectory, '_expo/static/js', platform)
    const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'))
    assert(mapName, `The ${platform} export has no source map.`)
    const { sources } = JSON.parse(readFileSync(join(bundleDirectory, mapName), 'utf8'))
    const ownSources = (sources as string[]).filter((path) => !path.includes('node_modules/'))

    const standIns = ownSources.filter((path) => STAND_IN_PATH_PATTERN.test(path))
    assert.deepEqual(standIns, [], `The ${platform} bundle holds a stand-in.`)
    for (const adapter of REAL_ADAPTERS) {
      const isBundled = ownSources.some((path) => path.includes(`/src/platform/${adapter}.`))
      assert(isBundled, `The ${platform} bundle lacks ${adapter}.`)
    }
  }
}

function checkAutolinking(projectDirectory: string): void {
  for (const [platform, moduleName] of Object.entries(LOCAL_MODULES)) {
    const linkedModules = execFileSync(
      'npx',
      ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
      { cwd: projectDirectory, encoding: 'utf8' },
    )
    assert(linkedModules.includes(moduleName), `${moduleName} is not linked on ${platform}.`)
  }
}

/** Prebuild rewrites package.json and adds two directories, so it runs on a copy. */
async function checkPrebuilds(workspaceDirectory: string): Promise<void> {
  const projectDirectory = join(workspaceDirectory, 'app')
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(APP_DIRECTORY, name), join(projectDirectory, name), { recursive: true })
  }
  symlinkSync(join(APP_DIRECTORY, '../node_modules'), join(projectDirectory, 'node_modules'))
  runExpo(projectDirectory, ['prebuild', '--no-install'])

  await checkAndroidProject(join(projectDirectory, 'android'))
  checkIosProject(projectDirectory)
  checkAutolinking(projectDirectory)
}

const workspaceDirectory = mkdtempSync(join(tmpdir(), 'hallbeam-sender-app-'))
process.on('exit', () => rmSync(workspaceDirectory, { recursive: true }))
checkBundles(join(workspaceDirectory, 'export'))
void checkPrebuilds(workspaceDirectory).then(() =>
  console.log('The phone app’s native build checks passed.'),
)
