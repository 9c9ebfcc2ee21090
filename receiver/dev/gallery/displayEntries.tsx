import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ConnectionDetailsView } from '../../src/display/ConnectionDetailsView'
import { DefaultTemplateView } from '../../src/display/DefaultTemplateView'
import { Footer } from '../../src/display/Footer'
import { OfflineNotice } from '../../src/display/OfflineNotice'
import { SecondCodeView } from '../../src/display/SecondCodeView'
import { BlockedView } from '../../src/subscription/BlockedView'
import type { GalleryEntry } from './galleryEntry'
import {
  LONGEST_CONNECTION,
  LONGEST_LOCATION,
  LONGEST_NAME,
  SAMPLE_CONNECTION,
  SAMPLE_NOW_MS,
} from './samples'

const SAMPLE_IDLE = {
  name: 'Room 204',
  location: 'Science Building · Floor 2',
  info: SAMPLE_CONNECTION,
  hasFooter: true,
  isServerReachable: true,
}
const LONGEST_IDLE = { name: LONGEST_NAME, location: LONGEST_LOCATION, info: LONGEST_CONNECTION }
const DISABLED_CONNECTION = { ...SAMPLE_CONNECTION, code: null }

function renderIdle(overrides: Partial<typeof SAMPLE_IDLE>, overlay?: ReactNode): ReactElement {
  const { info, isServerReachable, ...template } = { ...SAMPLE_IDLE, ...overrides }
  return (
    <>
      <View style={styles.fill}>
        <DefaultTemplateView
          {...template}
          nowMs={SAMPLE_NOW_MS}
          timeZone="UTC"
          presenterUrl={info.code && info.presenterUrl}
        />
      </View>
      {template.hasFooter && <Footer info={info} isServerReachable={isServerReachable} />}
      {overlay}
    </>
  )
}

function renderDetails(info: typeof SAMPLE_CONNECTION, isServerReachable: boolean): ReactElement {
  const details = <ConnectionDetailsView info={info} isServerReachable={isServerReachable} />
  return renderIdle({ hasFooter: false }, details)
}

export const displayEntries: GalleryEntry[] = [
  { id: 'idle', title: 'Default template', render: () => renderIdle({}) },
  {
    id: 'idle-offline',
    title: 'Default template, offline',
    render: () => renderIdle({ isServerReachable: false }),
  },
  {
    id: 'idle-no-footer',
    title: 'Default template, footer hidden',
    render: () => renderIdle({ hasFooter: false, location: '' }),
  },
  {
    id: 'idle-no-footer-offline',
    title: 'Default template, footer hidden, offline',
    render: () => renderIdle({ hasFooter: false }, <OfflineNotice />),
  },
  {
    id: 'idle-mirroring-off',
    title: 'Default template, presenting turned off',
    render: () => renderIdle({ info: DISABLED_CONNECTION }),
  },
  {
    id: 'idle-longest',
    title: 'Default template, longest text, offline',
    render: () => renderIdle({ ...LONGEST_IDLE, isServerReachable: false }),
  },
  {
    id: 'connection-details',
    title: 'Connection details',
    render: () => renderDetails(SAMPLE_CONNECTION, true),
  },
  {
    id: 'connection-details-longest',
    title: 'Connection details, longest text, offline',
    render: () => renderDetails(LONGEST_CONNECTION, false),
  },
  {
    id: 'connection-details-mirroring-off',
    title: 'Connection details, presenting turned off',
    render: () => renderDetails(DISABLED_CONNECTION, true),
  },
  {
    id: 'second-code',
    title: 'Second code, footer hidden',
    render: () => renderIdle({ hasFooter: false }, <SecondCodeView code="3915" />),
  },
  {
    id: 'blocked',
    title: 'Blocked',
    render: () => <BlockedView displayName="Room 204" isServerReachable />,
  },
  {
    id: 'blocked-offline-longest',
    title: 'Blocked, offline, longest text',
    render: () => <BlockedView displayName={LONGEST_NAME} isServerReachable={false} />,
  },
]

const styles = StyleSheet.create({ fill: { flex: 1 } })
