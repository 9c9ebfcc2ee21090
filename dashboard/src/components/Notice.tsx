import clsx from 'clsx'
import { CircleAlert, CircleCheck, Info, TriangleAlert, type LucideIcon } from 'lucide-react'
import type { ReactElement, ReactNode } from 'react'
import styles from './Notice.module.css'
import type { Tone } from './Pill'
import toneStyles from './tones.module.css'

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
}

interface NoticeProps {
  tone?: Tone
  icon?: LucideIcon
  title?: string
  action?: ReactNode
  children?: ReactNode
}

export function Notice({
  tone = 'info',
  icon,
  title,
  action,
  children,
}: NoticeProps): ReactElement {
  const Icon = icon ?? TONE_ICONS[tone]
  return (
    <div
      role={tone === 'error' ? 'alert' : 'status'}
      className={clsx(styles.notice, toneStyles[tone])}
    >
      <div className={styles.message}>
        <Icon size={18} />
        <div>
          {title && <strong>{title}</strong>}
          {children}
        </div>
      </div>
      {action}
    </div>
  )
}
