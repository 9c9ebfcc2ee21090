import { logoGeometry } from '@hallbeam/theme'
import type { ReactElement, ReactNode } from 'react'
import styles from './Page.module.css'

export function Page({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className={styles.page}>
      <header className={styles.brand}>
        <svg viewBox={logoGeometry.viewBox} aria-hidden>
          <path d={logoGeometry.outlinePath} strokeWidth={logoGeometry.strokeWidth} fill="none" />
          <path d={logoGeometry.beamPath} stroke="none" />
        </svg>
        Hallbeam
      </header>
      <main className={styles.content}>{children}</main>
    </div>
  )
}
