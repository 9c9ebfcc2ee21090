import type { ReactNode } from 'react'
import { useBeforeUnload, useBlocker } from 'react-router'
import { DiscardDialog } from './DiscardDialog'

/**
 * Asks before a navigation while `isDirty`; the router allows one guard per page. A navigation that
 * follows a save passes `{ state: { isSaved: true } }`.
 */
export function UnsavedChangesGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  const blocker = useBlocker(({ currentLocation, nextLocation }) => {
    const isSaved = (nextLocation.state as { isSaved?: boolean } | null)?.isSaved
    return isDirty && !isSaved && currentLocation.pathname !== nextLocation.pathname
  })
  useBeforeUnload((event) => {
    if (isDirty) event.preventDefault()
  })

  if (blocker.state !== 'blocked') return null
  return <DiscardDialog onDiscard={blocker.proceed} onClose={blocker.reset} />
}
