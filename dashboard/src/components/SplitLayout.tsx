import type { ReactElement, ReactNode } from 'react'
import styles from './SplitLayout.module.css'

interface SplitLayoutProps {
  /** The top of the side column; above `children` on a narrow screen. */
  summary: ReactNode
  /** The rest of the side column; below `children` on a narrow screen. */
  aside: ReactNode
  children: ReactNode
}

export function SplitLayout({ summary, aside, children }: SplitLayoutProps): ReactElement {
  return (
    <div className={styles.layout}>
      <div>{summary}</div>
      <div className={styles.main}>{children}</div>
      <div>{aside}</div>
    </div>
  )
}
