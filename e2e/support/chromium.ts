import { WEBRTC_FIELD_TRIALS } from '@hallbeam/mirror-protocol'
import type { LaunchOptions } from '@playwright/test'
import which from 'which'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** The sender's browser answers the capture picker with the tab that has this title. */
export const CAPTURED_TAB_TITLE = 'Captured slide'

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`)
  }
  return executablePath
}

export function createLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-quic', ...extraArguments] }
}

/** Stands in for the TV: sound needs no gesture, and WebRTC has the Android module's field trials. */
export function createReceiverLaunchOptions(fieldTrials = WEBRTC_FIELD_TRIALS): LaunchOptions {
  return createLaunchOptions([
    '--autoplay-policy=no-user-gesture-required',
    `--force-fieldtrials=${fieldTrials}`,
  ])
}

/** A presenter's browser: untuned, except that it answers the capture picker itself. */
export function createSenderLaunchOptions(): LaunchOptions {
  return createLaunchOptions([`--auto-select-tab-capture-source-by-title=${CAPTURED_TAB_TITLE}`])
}
