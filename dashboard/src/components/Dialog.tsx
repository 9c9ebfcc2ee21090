import clsx from 'clsx'
import { X } from 'lucide-react'
import { useId, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { createPortal } from 'react-dom'
import { IconButton } from './Button'
import styles from './Dialog.module.css'

export interface DialogProps {
  title: string
  description?: ReactNode
  size?: 'medium' | 'large'
  /** Hides the page behind the dialog. */
  hasOpaqueBackdrop?: boolean
  onClose: () => void
  children?: ReactNode
}

const INITIAL_FOCUS_SELECTOR =
  '[data-autofocus], input:not([type=file], [readonly]), select, textarea'

/** A modal that is open while it is mounted. The browser traps and restores the focus. */
export function Dialog({
  title,
  description,
  size,
  hasOpaqueBackdrop,
  onClose,
  children,
}: DialogProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null)
  const id = useId()

  useLayoutEffect(() => {
    const dialog = dialogRef.current
    dialog?.showModal()
    dialog?.querySelector<HTMLElement>(INITIAL_FOCUS_SELECTOR)?.focus()
    return () => dialog?.close()
  }, [])

  // React bubbles `cancel`, `close` and `submit` through portals to an enclosing dialog or form.
  return createPortal(
    <dialog
      ref={dialogRef}
      className={clsx(
        styles.dialog,
        size === 'large' && styles.large,
        hasOpaqueBackdrop && styles.opaque,
      )}
      aria-labelledby={`${id}-title`}
      aria-describedby={description ? `${id}-description` : undefined}
      onSubmit={(event) => event.stopPropagation()}
      onCancel={(event) => {
        // A file input fires `cancel` too, when its picker is dismissed.
        if (event.target !== event.currentTarget) return
        event.preventDefault()
        onClose()
      }}
      onClose={({ target, currentTarget }) => {
        // Browsers close on a repeated Escape despite preventDefault; only unmounting may close.
        if (target === currentTarget && !currentTarget.open) currentTarget.showModal()
      }}
    >
      <div className={styles.header}>
        <h2 id={`${id}-title`}>{title}</h2>
        <IconButton icon={X} label="Close" size="small" onClick={onClose} />
      </div>
      {description && (
        <p id={`${id}-description`} className={styles.description}>
          {description}
        </p>
      )}
      {children && <div className={styles.body}>{children}</div>}
    </dialog>,
    document.body,
  )
}

export function DialogActions({ children }: { children: ReactNode }): ReactElement {
  return <div className={styles.actions}>{children}</div>
}
