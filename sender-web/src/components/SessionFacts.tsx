import {
  formatElapsedTime,
  getQualityLabel,
  type Presentation,
} from '@hallbeam/mirror-protocol/sender'
import { useNow } from '@hallbeam/mirror-protocol/sender/react'
import type { ReactElement } from 'react'
import styles from './SessionFacts.module.css'

export function SessionFacts({ presentation }: { presentation: Presentation }): ReactElement {
  const { startedAtMs, quality, isReconnecting, code } = presentation
  const qualityLabel = getQualityLabel(quality, isReconnecting)
  const nowMs = useNow()
  return (
    <dl className={styles.facts}>
      <div>
        <dt>Time</dt>
        <dd>{formatElapsedTime(nowMs - startedAtMs)}</dd>
      </div>
      <div title={quality ? `${quality.roundTripMs} ms to the display and back` : undefined}>
        <dt>Connection</dt>
        <dd className={styles.quality} data-tone={qualityLabel.tone}>
          {qualityLabel.text}
        </dd>
      </div>
      <div>
        <dt>Next person’s code</dt>
        <dd className={styles.code} data-testid="next-code">
          {code}
        </dd>
      </div>
    </dl>
  )
}
