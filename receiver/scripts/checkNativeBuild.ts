// Exports the Android bundle and generates the Android project, then asserts on both.
// Everything is written to a temporary directory, because prebuild edits package.json.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import sharp from 'sharp'
import { EXPO_ENVIRONMENT } from '../../scripts/expoEnvironment'
import { checkAndroidManifest } from './checkAndroidManifest'

const PROJECT_DIRECTORY = resolve(__dirname, '..')
const PREBUILD_INPUTS = ['package.json', 'app.json', 'index.ts', 'assets', 'modules', 'plugins']
const DEVELOPMENT_SOURCE_PATTERN = /\/(dev|test)\/|\.test\.tsx?$/
const DEVELOPMENT_STRINGS = ['hallbeam-demo', '@example.edu', '/dev/pairing', 'localhost:4000']
const AUTOLINKED_CLASSES = [
  'KioskModule',
  'KioskPackage',
  'MirrorReceiverModule',
  'MirrorReceiverPackage',
]

function runTool(workingDirectory: string, ...commandArguments: string[]): string {
  return execFileSync('npx', ['--no-install', ...commandArguments], {
    cwd: workingDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  })
}

function checkBundle(outputDirectory: string): void {
  const options = ['--platform', 'android', '--no-bytecode', '--source-maps']
  runTool(PROJECT_DIRECTORY, 'expo', 'export', ...options, '--output-dir', outputDirectory)
  const bundleDirectory = join(outputDirectory, '_expo/static/js/android')
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.js'))
  assert.ok(bundleName, `${bundleDirectory} holds no bundle`)

  const bundle = readFileSync(join(bundleDirectory, bundleName), 'utf8')
  const foundStrings = DEVELOPMENT_STRINGS.filter((text) => bundle.includes(text))
  assert.deepEqual(foundStrings, [], 'The bundle holds development strings')

  const sourceMap = readFileSync(join(bundleDirectory, `${bundleName}.map`), 'utf8')
  const { sources } = JSON.parse(sourceMap) as { sources: string[] }
  const ownSources = sources.filter((source) => !source.includes('node_modules/'))
  const standIns = ownSources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
  assert.deepEqual(standIns, [], 'The bundle holds files from dev/ or test/')
  for (const expectedSource of ['modules/kiosk/index.ts', 'app/pairing.tsx']) {
    const isBundled = ownSources.some((source) => source.endsWith(expectedSource))
    assert.ok(isBundled, `The bundle lacks ${expectedSource}`)
  }
}

async function checkAndroidProject(copyDirectory: string): Promise<void> {
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_DIRECTORY, name), join(copyDirectory, name), { recursive: true })
  }
  symlinkSync(resolve(PROJECT_DIRECTORY, '../node_modules'), join(copyDirectory, 'node_modules'))
  runTool(copyDirectory, 'expo', 'prebuild', '--platform', 'android', '--no-install')

  const mainDirectory = join(copyDirectory, 'android/app/src/main')
  await checkAndroidManifest(join(mainDirectory, 'AndroidManifest.xml'))
  const gradleProperties = readFileSync(join(copyDirectory, 'android/gradle.properties'), 'utf8')
  assert.match(gradleProperties, /^AsyncStorage_db_size_in_MB=\d+$/m)
  const banner = await sharp(join(mainDirectory, 'res/drawable-xhdpi/tv_banner.png')).metadata()
  assert.deepEqual([banner.width, banner.height], [320, 180], 'The TV banner is not 320×180')
}

function checkAutolinking(): void {
  const options = ['resolve', '--platform', 'android', '--json']
  const resolution = runTool(PROJECT_DIRECTORY, 'expo-modules-autolinking', ...options)
  for (const className of AUTOLINKED_CLASSES) {
    assert.ok(resolution.includes(`.${className}"`), `Autolinking does not find ${className}`)
  }
}

async function checkNativeBuild(): Promise<void> {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'hallbeam-receiver-'))
  try {
    checkAutolinking()
    await checkAndroidProject(join(temporaryDirectory, 'project'))
    checkBundle(join(temporaryDirectory, 'export'))
    console.log("The receiver's Android bundle and project passed every check.")
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true })
  }
}

void checkNativeBuild()
