import clsx from 'clsx'
import { useId, type ReactElement, type ReactNode } from 'react'
import styles from './Card.module.css'
import { Row } from './Layout'

interface CardProps {
  title?: string
  description?: ReactNode
  actions?: ReactNode
  /** Removes the body's padding, for a `Toolbar`, a `Table` or a list. */
  isFlush?: boolean
  className?: string
  children?: ReactNode
}

export function Card({
  title,
  description,
  actions,
  isFlush,
  className,
  children,
}: CardProps): ReactElement {
  const titleId = useId()
  return (
    <section
      className={clsx(styles.card, isFlush && styles.flush, className)}
      aria-labelledby={title && titleId}
    >
      {title && (
        <div className={styles.header}>
          <div className={styles.heading}>
            <h2 id={titleId}>{title}</h2>
            {description && <p>{description}</p>}
          </div>
          {actions && <Row>{actions}</Row>}
        </div>
      )}
      {children}
    </section>
  )
}
