import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useMatch } from 'react-router'
import { api, LIVE_POLL_INTERVAL_MS, unwrapResponse } from '../../api'
import { ButtonLink, Notice } from '../../components'
import { useSession } from '../../session/useSession'
import { formatAlertTime } from './alertFormatting'

const PROVIDERS_PATH = '/alerts/providers'

export function FailingFeedBanner(): ReactNode {
  const isAdministrator = useSession().user.role === 'administrator'
  const isOnProvidersPage = useMatch(PROVIDERS_PATH) !== null
  const { data: feeds = [] } = useQuery({
    queryKey: ['failing-alert-feeds'],
    queryFn: async () => (await unwrapResponse(api.GET('/admin/failing-alert-feeds'))).items,
    refetchInterval: LIVE_POLL_INTERVAL_MS,
  })
  const [firstFeed] = feeds.toSorted((first, second) => first.since.localeCompare(second.since))
  if (!firstFeed) return null

  const subject = feeds.length > 1 ? `${feeds.length} alert feeds have` : `“${firstFeed.name}” has`
  return (
    <Notice
      tone="error"
      title="Alerts may not reach your displays"
      action={
        isAdministrator &&
        !isOnProvidersPage && (
          <ButtonLink to={PROVIDERS_PATH} size="small">
            Check providers
          </ButtonLink>
        )
      }
    >
      {subject} been failing since {formatAlertTime(firstFeed.since)}.
      {!isAdministrator && ' Tell an administrator.'}
    </Notice>
  )
}
