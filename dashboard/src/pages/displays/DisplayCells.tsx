import type { ReactElement } from 'react'
import type { Schemas } from '../../api'
import { Pill, Row, type Tone } from '../../components'
import { STATUS_LABELS } from './displayLabels'

interface DisplayCellProps {
  display: Schemas['DisplayListItem']
}

const STATUS_TONES: Record<keyof typeof STATUS_LABELS, Tone> = {
  idle: 'success',
  mirroring: 'info',
  alerting: 'warning',
  offline: 'error',
  blocked: 'warning',
  unpaired: 'neutral',
}

export function StatusPill({ display: { status } }: DisplayCellProps): ReactElement {
  return (
    <Pill hasDot tone={STATUS_TONES[status]}>
      {STATUS_LABELS[status]}
    </Pill>
  )
}

export function AppVersion({ display }: DisplayCellProps): ReactElement {
  return (
    <Row>
      {display.appVersion}
      {display.needsUpdate && <Pill tone="warning">Update</Pill>}
    </Row>
  )
}
