import type { ReactElement, ReactNode } from 'react'
import { Card } from '../components'
import { Logo } from './Logo'
import styles from './StandaloneLayout.module.css'

interface StandaloneLayoutProps {
  title?: string
  description?: ReactNode
  footer?: ReactNode
  children: ReactNode
}

/** The frame of the pages that have no session, and therefore no navigation. */
export function StandaloneLayout({
  title,
  description,
  footer,
  children,
}: StandaloneLayoutProps): ReactElement {
  return (
    <main className={styles.page}>
      {title ? (
        <Logo />
      ) : (
        <h1>
          <Logo />
        </h1>
      )}
      <Card className={styles.card}>
        {title && (
          <div>
            <title>{`${title} · Hallbeam`}</title>
            <h1>{title}</h1>
            <p className={styles.description}>{description}</p>
          </div>
        )}
        {children}
      </Card>
      {footer && <p className={styles.footer}>{footer}</p>}
    </main>
  )
}
