import type { ReactElement, ReactNode } from 'react'
import styles from './Card.module.css'

interface CardProps {
  /** Makes the card a form. */
  onSubmit?: () => void
  children: ReactNode
}

export function Card({ onSubmit, children }: CardProps): ReactElement {
  if (!onSubmit) return <div className={styles.card}>{children}</div>
  return (
    <form
      className={styles.card}
      noValidate
      onSubmit={(event) => {
        event.preventDefault()
        onSubmit()
      }}
    >
      {children}
    </form>
  )
}

export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return <p className={styles.footnote}>{children}</p>
}
