import { ChevronLeft } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'
import { Link } from 'react-router'
import { Row } from './Layout'
import styles from './Page.module.css'

interface PageProps {
  title: string
  description?: ReactNode
  /** Rendered beside the title, typically a `Pill`. */
  badge?: ReactNode
  backLink?: { to: string; label: string }
  actions?: ReactNode
  children?: ReactNode
}

/** The frame of every page: the document title, the header, and evenly spaced `children`. */
export function Page({
  title,
  description,
  badge,
  backLink,
  actions,
  children,
}: PageProps): ReactElement {
  return (
    <div className={styles.page}>
      <title>{`${title} · Hallbeam`}</title>
      <header className={styles.header}>
        {backLink && (
          <div className={styles.back}>
            <Link to={backLink.to}>
              <ChevronLeft size={16} />
              {backLink.label}
            </Link>
          </div>
        )}
        <div className={styles.heading}>
          <Row>
            <h1>{title}</h1>
            {badge}
          </Row>
          {description && <p>{description}</p>}
        </div>
        {actions && <Row className={styles.actions}>{actions}</Row>}
      </header>
      {children}
    </div>
  )
}
