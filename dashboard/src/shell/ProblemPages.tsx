import { CircleAlert, Compass, Lock, RotateCw, type LucideIcon } from 'lucide-react'
import type { ReactElement } from 'react'
import { Button, ButtonLink, Card, EmptyState, Page } from '../components'

interface WrongAddressPageProps {
  pageTitle: string
  icon: LucideIcon
  title: string
  description: string
}

function WrongAddressPage({ pageTitle, ...stateProps }: WrongAddressPageProps): ReactElement {
  return (
    <Page title={pageTitle}>
      <Card>
        <EmptyState
          {...stateProps}
          action={
            <ButtonLink to="/" variant="primary">
              Go to the dashboard
            </ButtonLink>
          }
        />
      </Card>
    </Page>
  )
}

export function NotFoundPage(): ReactElement {
  return (
    <WrongAddressPage
      pageTitle="Page not found"
      icon={Compass}
      title="There’s nothing at this address"
      description="Check the link, or start again from the dashboard."
    />
  )
}

export function ForbiddenPage(): ReactElement {
  return (
    <WrongAddressPage
      pageTitle="No access"
      icon={Lock}
      title="Your role doesn’t include this page"
      description="If you need it, ask an administrator to change your role."
    />
  )
}

/** Shown for a render error, and for a page chunk that is unreachable or from an older release. */
export function RouteErrorState(): ReactElement {
  return (
    <EmptyState
      isError
      icon={CircleAlert}
      title="This page didn’t open"
      description="You may be offline, or Hallbeam may have just been updated. Reload to try again."
      action={
        <Button variant="primary" icon={RotateCw} onClick={() => window.location.reload()}>
          Reload
        </Button>
      }
    />
  )
}
