import { logoGeometry } from '@hallbeam/theme'
import type { ReactElement } from 'react'
import styles from './Logo.module.css'

export function Logo(): ReactElement {
  return (
    <span className={styles.logo}>
      <svg width={26} height={26} viewBox={logoGeometry.viewBox} aria-hidden>
        <path
          d={logoGeometry.outlinePath}
          fill="none"
          stroke="currentColor"
          strokeWidth={logoGeometry.strokeWidth}
          strokeLinecap="round"
        />
        <path d={logoGeometry.beamPath} fill="currentColor" />
      </svg>
      Hallbeam
    </span>
  )
}
