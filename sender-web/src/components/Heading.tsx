import type { Notice } from '@hallbeam/mirror-protocol/sender'
import { clsx } from 'clsx'
import { useEffect, type ReactElement } from 'react'
import styles from './Heading.module.css'
import { NOTICE_ICONS } from './noticeIcons'

interface HeadingProps
  extends Pick<Notice, 'title' | 'message'>, Partial<Pick<Notice, 'icon' | 'tone'>> {
  isBusy?: boolean
}

/** Also titles the tab, which is all that a presenter who is in another tab can see. */
export function Heading({ icon, tone, title, message, isBusy }: HeadingProps): ReactElement {
  const Icon = icon && NOTICE_ICONS[icon]
  useEffect(() => {
    document.title = `${title} · Hallbeam`
  }, [title])

  return (
    <div className={styles.heading} role={Icon ? 'alert' : undefined}>
      {Icon && (
        <span className={clsx(styles.badge, isBusy && styles.busy)} data-tone={tone}>
          <Icon size={30} strokeWidth={1.8} />
        </span>
      )}
      <h1 className={styles.title}>{title}</h1>
      <p className={styles.message}>{message}</p>
    </div>
  )
}
