import { useEffect, type ReactElement, type ReactNode } from 'react'
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary'
import { getErrorMessage } from '../telemetry/redaction'
import { useReceiver } from './receiverContext'

export const RENDER_RETRY_DELAY_MS = 30_000

interface RecoveryBoundaryProps {
  /** Names the layer in the log and the crash report. */
  name: string
  fallback: ReactNode
  children: ReactNode
}

/** Confines a render error to one layer, reports it, and tries the layer again later. */
export function RecoveryBoundary({
  name,
  fallback,
  children,
}: RecoveryBoundaryProps): ReactElement {
  const { log, enqueueReport } = useReceiver().core
  return (
    <ErrorBoundary
      fallback={<RetryTimer>{fallback}</RetryTimer>}
      onError={(error, { componentStack }) => {
        const message = `Rendering ${name} failed: ${getErrorMessage(error)}`
        log.error(message)
        enqueueReport({ type: 'crash', message, stack: componentStack })
      }}
    >
      {children}
    </ErrorBoundary>
  )
}

function RetryTimer({ children }: { children: ReactNode }): ReactNode {
  const { clock } = useReceiver().core
  const { resetBoundary } = useErrorBoundary()
  useEffect(() => clock.setTimeout(resetBoundary, RENDER_RETRY_DELAY_MS), [clock, resetBoundary])
  return children
}
