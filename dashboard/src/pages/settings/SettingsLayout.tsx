import type { ReactElement } from 'react'
import { Outlet } from 'react-router'
import { Page, Tabs } from '../../components'

const TABS = [
  { to: '/settings', label: 'Organization' },
  { to: '/settings/people', label: 'People' },
]

export function SettingsLayout(): ReactElement {
  return (
    <Page title="Settings">
      <Tabs label="Settings" tabs={TABS} />
      <Outlet />
    </Page>
  )
}
