import type { ReactElement, ReactNode } from 'react'
import { Page, Tabs } from '../../components'
import { useSession } from '../../session/useSession'
import { ForbiddenPage } from '../../shell/ProblemPages'

const TABS = [
  { to: '/alerts', label: 'Overview' },
  { to: '/alerts/messages', label: 'Messages' },
  { to: '/alerts/providers', label: 'Providers' },
  { to: '/alerts/log', label: 'Log' },
]

interface AlertsFrameProps {
  /** Every tab but the overview is for administrators. */
  isOpenToAlertSenders?: boolean
  actions?: ReactNode
  children: ReactNode
}

export function AlertsFrame({
  isOpenToAlertSenders,
  actions,
  children,
}: AlertsFrameProps): ReactElement {
  const isAdministrator = useSession().user.role === 'administrator'
  if (!isAdministrator && !isOpenToAlertSenders) return <ForbiddenPage />
  return (
    <Page title="Alerts" actions={actions}>
      {isAdministrator && <Tabs label="Alerts" tabs={TABS} />}
      {children}
    </Page>
  )
}
