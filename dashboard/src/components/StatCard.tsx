import clsx from 'clsx'
import type { ReactElement, ReactNode } from 'react'
import { Link, type To } from 'react-router'
import styles from './StatCard.module.css'

interface StatCardProps {
  label: string
  value: string
  detail?: string
  isAlarming?: boolean
  to?: To
}

export function StatCard({ label, value, detail, isAlarming, to }: StatCardProps): ReactElement {
  const content = (
    <>
      <span className={styles.label}>{label}</span>{' '}
      <span className={clsx(styles.value, isAlarming && styles.alarming)}>{value}</span>{' '}
      <span className={styles.detail}>{detail}</span>
    </>
  )
  return to ? (
    <Link to={to} className={styles.card}>
      {content}
    </Link>
  ) : (
    <div className={styles.card}>{content}</div>
  )
}

export function StatGrid({ children }: { children: ReactNode }): ReactElement {
  return <div className={styles.grid}>{children}</div>
}
