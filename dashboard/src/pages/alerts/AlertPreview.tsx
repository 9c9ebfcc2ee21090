import { alertColors } from '@hallbeam/theme'
import clsx from 'clsx'
import type { ReactElement } from 'react'
import { getAlertAppearance, type AlertKind } from './alertAppearance'
import { formatAlertTime } from './alertFormatting'
import styles from './AlertPreview.module.css'

// Beyond these lengths a display shrinks the headline, as the preview does.
const LONG_HEADLINE_LENGTH = 60
const LONG_TEXT_LENGTH = 160

export interface PreviewedAlert extends AlertKind {
  headline: string
  instruction: string
  description: string
  areas: string[]
  sentAt: string | number
  expiresAt: string | number
}

/** A scale model of the first page of a display's alert screen. */
export function AlertPreview({ alert }: { alert: PreviewedAlert }): ReactElement {
  const { headline, instruction, description, isExercise } = alert
  const { bandTitle, icon: Icon, style } = getAlertAppearance(alert)
  const isCrowded =
    headline.length > LONG_HEADLINE_LENGTH ||
    instruction.length + description.length > LONG_TEXT_LENGTH
  const details = {
    Sent: formatAlertTime(alert.sentAt),
    Until: formatAlertTime(alert.expiresAt),
    Areas: alert.areas.join(', '),
  }

  return (
    <figure aria-label="Preview of the display" className={styles.frame}>
      <div
        className={styles.screen}
        style={{ backgroundColor: alertColors.background, color: alertColors.text }}
      >
        <div className={clsx(styles.band, isExercise && styles.striped)} style={style}>
          <Icon />
          <strong>{bandTitle}</strong>
          {isExercise && <span>This is practice, not a real emergency</span>}
        </div>
        <div className={styles.text}>
          <p
            dir="auto"
            className={clsx(
              styles.headline,
              isCrowded && styles.compact,
              headline.length > LONG_HEADLINE_LENGTH * 1.5 && styles.smallest,
            )}
          >
            {headline}
          </p>
          {instruction && (
            <p dir="auto" className={styles.instruction}>
              {instruction}
            </p>
          )}
          {description && (
            <p
              dir="auto"
              className={styles.description}
              style={{ color: alertColors.textSecondary }}
            >
              {description}
            </p>
          )}
        </div>
        <dl className={styles.footer} style={{ borderColor: alertColors.border }}>
          {Object.entries(details)
            .filter(([, value]) => value !== '')
            .map(([label, value]) => (
              <div key={label}>
                <dt style={{ color: alertColors.label }}>{label}</dt>
                <dd>{value}</dd>
              </div>
            ))}
        </dl>
      </div>
    </figure>
  )
}
