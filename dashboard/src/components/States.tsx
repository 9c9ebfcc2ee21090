import clsx from 'clsx'
import type { UseQueryResult } from '@tanstack/react-query'
import { CircleAlert, RotateCw, SearchX, WifiOff, type LucideIcon } from 'lucide-react'
import { useState, type ReactElement, type ReactNode } from 'react'
import { getErrorMessage, hasErrorStatus, isConnectionError } from '../api/errors'
import { Button } from './Button'
import styles from './States.module.css'

interface EmptyStateProps {
  icon: LucideIcon
  title: string
  /** What to do next. */
  description?: ReactNode
  action?: ReactNode
  isError?: boolean
}

export function EmptyState({
  icon: Icon,
  title,
  description,
  action,
  isError,
}: EmptyStateProps): ReactElement {
  return (
    <div role={isError ? 'alert' : undefined} className={styles.state}>
      <span className={clsx(styles.icon, isError && styles.errorIcon)}>
        <Icon size={24} />
      </span>
      <h2>{title}</h2>
      {description && <p>{description}</p>}
      {action && <div className={styles.action}>{action}</div>}
    </div>
  )
}

export function LoadingState({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <div role="status" aria-label="Loading" className={styles.skeleton}>
      {Array.from({ length: rowCount }, (_, index) => (
        <span key={index} />
      ))}
    </div>
  )
}

interface ErrorStateProps {
  error: unknown
  isRetrying?: boolean
  onRetry: () => void
}

export function ErrorState({ error, isRetrying, onRetry }: ErrorStateProps): ReactElement {
  if (hasErrorStatus(error, 404)) {
    const description = 'It may have been removed, or the address may be wrong.'
    return <EmptyState icon={SearchX} title="We couldn’t find that" description={description} />
  }
  const isOffline = isConnectionError(error)
  return (
    <EmptyState
      isError
      icon={isOffline ? WifiOff : CircleAlert}
      title={isOffline ? 'Can’t reach the server' : 'This didn’t load'}
      description={isOffline ? 'Check your connection. We’ll keep trying.' : getErrorMessage(error)}
      action={
        <Button icon={RotateCw} isLoading={isRetrying} onClick={onRetry}>
          Try again
        </Button>
      }
    />
  )
}

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>
  skeletonRowCount?: number
  children: (data: Data) => ReactNode
}

/** Renders the loading, error and offline states. Loaded data outlasts a failed refetch. */
export function QueryBoundary<Data>({
  query,
  skeletonRowCount,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  // A refetch without data clears `query.error`; keeping it stops the state from flickering.
  const [lastError, setLastError] = useState(query.error)
  if (query.error && query.error !== lastError) setLastError(query.error)

  if (query.data !== undefined && !hasErrorStatus(query.error, 404)) return children(query.data)
  if (lastError && query.errorUpdateCount > 0) {
    return (
      <ErrorState
        error={lastError}
        isRetrying={query.isFetching}
        onRetry={() => void query.refetch()}
      />
    )
  }
  return <LoadingState rowCount={skeletonRowCount} />
}
