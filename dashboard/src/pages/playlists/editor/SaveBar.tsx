import clsx from 'clsx'
import { useState, type ReactElement } from 'react'
import { Button } from '../../../components'
import { DiscardDialog } from '../../../components/DiscardDialog'
import { formatCount } from '../../../formatting'
import styles from './Editor.module.css'

interface SaveBarProps {
  displayCount: number
  isSaving: boolean
  errorMessage: string | undefined
  onSave: () => void
  onDiscard: () => void
}

export function SaveBar({
  displayCount,
  isSaving,
  errorMessage,
  onSave,
  onDiscard,
}: SaveBarProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  return (
    <div className={clsx(styles.saveBar, errorMessage && styles.failedSave)}>
      {errorMessage ? (
        <p key="error" role="alert">
          <strong>Not saved</strong> {errorMessage}
        </p>
      ) : (
        <p role="status">
          <strong>Unsaved changes</strong>{' '}
          {displayCount > 0 && `Saving updates ${formatCount(displayCount, 'display')}.`}
        </p>
      )}
      <Button onClick={() => setIsConfirmingDiscard(true)}>Discard</Button>
      <Button variant="primary" isLoading={isSaving} onClick={onSave}>
        Save
      </Button>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onDiscard} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </div>
  )
}
