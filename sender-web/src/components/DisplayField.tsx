import {
  AVAILABILITY_LABELS,
  MAX_CONNECTION_NAME_LENGTH,
  type DisplayLookup,
} from '@hallbeam/mirror-protocol/sender'
import { History } from 'lucide-react'
import type { ReactElement, Ref } from 'react'
import styles from './DisplayField.module.css'
import { TextField } from './Field'
import { NOTICE_ICONS } from './noticeIcons'

interface DisplayFieldProps {
  name: string
  error: string | null
  lookup: DisplayLookup | null
  recentNames: string[]
  autoFocus: boolean
  ref: Ref<HTMLInputElement>
  onChange(name: string): void
  onRecentSelect(name: string): void
}

export function DisplayField(props: DisplayFieldProps): ReactElement {
  const { name, lookup, recentNames } = props
  const availability = lookup && AVAILABILITY_LABELS[lookup.availability]
  const Icon = availability && NOTICE_ICONS[availability.icon]
  return (
    <div>
      <TextField
        label="Display"
        ref={props.ref}
        value={name}
        error={props.error}
        autoFocus={props.autoFocus}
        maxLength={MAX_CONNECTION_NAME_LENGTH}
        onChange={(event) => props.onChange(event.target.value)}
        suffix={
          <span className={styles.availability} data-tone={availability?.tone} role="status">
            {Icon && <Icon size={16} />}
            {availability?.text}
          </span>
        }
      />
      {recentNames.length > 0 && (
        <div className={styles.recents} role="group" aria-label="Recently used">
          {recentNames.map((recentName) => (
            <button
              key={recentName}
              type="button"
              className={styles.recent}
              aria-pressed={recentName === name}
              onClick={() => props.onRecentSelect(recentName)}
            >
              <History size={14} />
              <span>{recentName}</span>
            </button>
          ))}
        </div>
      )}
    </div>
  )
}
