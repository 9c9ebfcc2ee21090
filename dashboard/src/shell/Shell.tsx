import { useEffect, useRef, type ReactElement } from 'react'
import { Outlet, ScrollRestoration, useLocation, useNavigation } from 'react-router'
import { FailingFeedBanner } from '../pages/alerts/FailingFeedBanner'
import { useSession } from '../session/useSession'
import { canOpenPath } from './navigation'
import { OfflineBanner } from './OfflineBanner'
import { ForbiddenPage } from './ProblemPages'
import styles from './Shell.module.css'
import { Sidebar } from './Sidebar'
import { SubscriptionBanner } from './SubscriptionBanner'

export function Shell(): ReactElement {
  const { user } = useSession()
  const { pathname } = useLocation()
  const isLoadingPage = useNavigation().state === 'loading'
  const mainRef = useRef<HTMLElement>(null)
  const previousPathnameRef = useRef(pathname)

  // Moves the focus to a new page, unless a control of that page, such as a tab, already has it.
  useEffect(() => {
    if (previousPathnameRef.current === pathname) return
    previousPathnameRef.current = pathname
    const main = mainRef.current
    if (!main?.contains(document.activeElement)) main?.focus({ preventScroll: true })
  }, [pathname])

  return (
    <div className={styles.shell}>
      <a href="#main" className={styles.skipLink}>
        Skip to content
      </a>
      {isLoadingPage && <div className={styles.progress} />}
      <Sidebar />
      <main id="main" ref={mainRef} tabIndex={-1} className={styles.main}>
        <OfflineBanner />
        <SubscriptionBanner />
        {user.role !== 'operator' && <FailingFeedBanner />}
        {canOpenPath(user.role, pathname) ? <Outlet /> : <ForbiddenPage />}
      </main>
      <ScrollRestoration />
    </div>
  )
}
