import clsx from 'clsx'
import type { LucideIcon } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'
import styles from './Pill.module.css'
import toneStyles from './tones.module.css'

export type Tone = 'neutral' | 'success' | 'info' | 'warning' | 'error'

interface PillProps {
  tone?: Tone
  hasDot?: boolean
  icon?: LucideIcon
  children: ReactNode
}

export function Pill({ tone = 'neutral', hasDot, icon: Icon, children }: PillProps): ReactElement {
  return (
    <span className={clsx(styles.pill, toneStyles[tone])}>
      {hasDot && <span className={styles.dot} />}
      {Icon && <Icon size={13} />}
      {children}
    </span>
  )
}
