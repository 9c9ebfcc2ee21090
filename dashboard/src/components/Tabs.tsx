import type { ReactElement } from 'react'
import { NavLink } from 'react-router'
import styles from './Tabs.module.css'

interface TabsProps {
  label: string
  tabs: { to: string; label: string }[]
}

/** Links between sibling routes, so that each tab has an address. */
export function Tabs({ label, tabs }: TabsProps): ReactElement {
  return (
    <nav aria-label={label} className={styles.tabs}>
      {tabs.map((tab) => (
        <NavLink key={tab.to} to={tab.to} end preventScrollReset>
          {tab.label}
        </NavLink>
      ))}
    </nav>
  )
}
