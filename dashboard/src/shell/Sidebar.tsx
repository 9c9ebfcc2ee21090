import clsx from 'clsx'
import { CircleUser, Menu, X } from 'lucide-react'
import { useState, type ReactElement } from 'react'
import { NavLink } from 'react-router'
import { IconButton } from '../components'
import { describeSubscription } from '../session/subscription'
import { useSession } from '../session/useSession'
import { Logo } from './Logo'
import { listSections } from './navigation'
import styles from './Sidebar.module.css'

/** A column on a wide screen, and a top bar with a disclosure menu on a narrow one. */
export function Sidebar(): ReactElement {
  const { user, organization } = useSession()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const closeMenu = () => setIsMenuOpen(false)

  return (
    <header className={styles.sidebar} onKeyDown={(event) => event.key === 'Escape' && closeMenu()}>
      <div className={styles.bar}>
        <Logo />
        <IconButton
          icon={isMenuOpen ? X : Menu}
          label="Menu"
          variant="secondary"
          aria-expanded={isMenuOpen}
          aria-controls="main-navigation"
          onClick={() => setIsMenuOpen(!isMenuOpen)}
        />
      </div>
      <nav
        id="main-navigation"
        aria-label="Main"
        className={clsx(styles.navigation, isMenuOpen && styles.open)}
      >
        {listSections(user.role).map(({ path, label, icon: Icon }) => (
          <NavLink key={path} to={path} onClick={closeMenu}>
            <Icon size={18} />
            {label}
          </NavLink>
        ))}
        <NavLink to="/account" className={styles.account} onClick={closeMenu}>
          <CircleUser size={18} />
          Your account
        </NavLink>
        <p className={styles.organization}>
          <strong>{organization?.name ?? 'Server operator'}</strong>
          {organization ? describeSubscription(organization.subscription).summary : user.email}
        </p>
      </nav>
    </header>
  )
}
