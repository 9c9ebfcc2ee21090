import type { ReactElement } from 'react'
import {
  LONGEST_DISPLAY,
  SAMPLE_DISPLAYS,
  SAMPLE_STATES,
} from '../../packages/mirror-protocol/src/sender/dev/sampleStates'
import { FindScreen } from '../src/discovery/FindScreen'
import { NameScreen } from '../src/discovery/NameScreen'
import type { NearbyState } from '../src/discovery/nearbyDisplays'
import { ScanScreen, type ScanStatus } from '../src/discovery/ScanScreen'
import { CodeScreen } from '../src/session/CodeScreen'
import { InvalidLinkScreen } from '../src/session/InvalidLinkScreen'
import { SessionScreen, type SessionScreenProps } from '../src/session/SessionScreen'
import { SettingsScreen } from '../src/settings/SettingsScreen'
import { WelcomeScreen } from '../src/welcome/WelcomeScreen'

/** States that need the page's sound or a desktop's permission settings. */
const PAGE_ONLY_STATE_IDS = ['presenting-without-sound', 'ended-capture-blocked']
const [SAMPLE_DISPLAY] = SAMPLE_DISPLAYS

async function ignoreAction(): Promise<void> {}

function renderFind(nearby: NearbyState, recentDisplays = SAMPLE_DISPLAYS.slice(2)): ReactElement {
  return (
    <FindScreen
      nearby={nearby}
      recentDisplays={recentDisplays}
      onSelect={ignoreAction}
      onScan={ignoreAction}
      onTypeName={ignoreAction}
      onOpenSettings={ignoreAction}
      onOpenSystemSettings={ignoreAction}
    />
  )
}

function renderScan(status: ScanStatus): ReactElement {
  return (
    <ScanScreen
      status={status}
      camera={null}
      onTypeName={ignoreAction}
      onOpenSystemSettings={ignoreAction}
      onBack={ignoreAction}
    />
  )
}

function renderSession(
  state: SessionScreenProps['state'],
  overrides?: Partial<SessionScreenProps>,
): ReactElement {
  return (
    <SessionScreen
      state={state}
      platform="android"
      controls={{
        start: ignoreAction,
        stop: ignoreAction,
        setPaused: ignoreAction,
        answerTakeover: ignoreAction,
      }}
      isNotificationBlocked={false}
      onLeave={ignoreAction}
      onOpenSystemSettings={ignoreAction}
      {...overrides}
    />
  )
}

const formActions = { onSubmit: ignoreAction, onBack: ignoreAction }
const sessionEntries = Object.entries(SAMPLE_STATES)
  .filter(([id]) => !PAGE_ONLY_STATE_IDS.includes(id))
  .map(([id, state]) => [id, renderSession(state)])

export const GALLERY_ENTRIES: Record<string, ReactElement> = {
  welcome: <WelcomeScreen onContinue={ignoreAction} />,
  find: renderFind({ status: 'settled', displays: SAMPLE_DISPLAYS.slice(0, 2) }),
  'find-searching': renderFind({ status: 'searching', displays: [] }, []),
  'find-empty': renderFind({ status: 'settled', displays: [] }),
  'find-denied': renderFind({ status: 'denied', displays: [] }),
  'find-failed': renderFind({ status: 'failed', displays: [] }),
  'find-longest': renderFind({ status: 'settled', displays: [LONGEST_DISPLAY] }),
  name: <NameScreen initialServerUrl={null} allowsHttpServer={false} {...formActions} />,
  scan: renderScan('scanning'),
  'scan-foreign': renderScan('foreign'),
  'scan-denied': renderScan('denied'),
  'scan-failed': renderScan('failed'),
  code: <CodeScreen target={SAMPLE_DISPLAY} availability="ready" {...formActions} />,
  'code-longest': (
    <CodeScreen target={LONGEST_DISPLAY} availability="unavailable" {...formActions} />
  ),
  'invalid-link': <InvalidLinkScreen onContinue={ignoreAction} />,
  ...Object.fromEntries(sessionEntries),
  'capturing-ios': renderSession(SAMPLE_STATES.capturing, { platform: 'ios' }),
  'presenting-notifications-off': renderSession(SAMPLE_STATES.presenting, {
    isNotificationBlocked: true,
  }),
  settings: (
    <SettingsScreen
      senderName=""
      defaultSenderName="Pixel 9"
      serverUrl={SAMPLE_DISPLAY.serverUrl}
      allowsHttpServer={false}
      hasRecentDisplays
      appVersion="1.0.0"
      onSenderNameChange={ignoreAction}
      onServerUrlChange={ignoreAction}
      onClearRecentDisplays={ignoreAction}
      onBack={ignoreAction}
    />
  ),
}
