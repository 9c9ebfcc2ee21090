import { Clipboard, TriangleAlert } from 'lucide-react'
import type { ReactElement } from 'react'
import { ButtonLink } from '../../../components'
import { AlertsFrame } from '../AlertsFrame'
import { SavedMessagePicker } from '../compose/SavedMessagePicker'
import { AlertHistory } from './AlertHistory'
import { OpenAlerts } from './OpenAlerts'

export function OverviewPage(): ReactElement {
  return (
    <AlertsFrame
      isOpenToAlertSenders
      actions={
        <>
          <ButtonLink to="/alerts/new?drill=1" icon={Clipboard}>
            Run a drill
          </ButtonLink>
          <ButtonLink to="/alerts/new" variant="danger" icon={TriangleAlert}>
            Send alert
          </ButtonLink>
        </>
      }
    >
      <OpenAlerts />
      <SavedMessagePicker />
      <AlertHistory />
    </AlertsFrame>
  )
}
