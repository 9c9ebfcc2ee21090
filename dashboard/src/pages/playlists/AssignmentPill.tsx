import type { ReactElement } from 'react'
import { Pill } from '../../components'
import { formatCount } from '../../formatting'

export function AssignmentPill({ displayCount }: { displayCount: number }): ReactElement {
  return (
    <Pill tone={displayCount > 0 ? 'success' : 'warning'} hasDot>
      {displayCount > 0 ? `On ${formatCount(displayCount, 'display')}` : 'Not on a display'}
    </Pill>
  )
}
