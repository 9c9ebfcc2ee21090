import { MAX_SENDER_NAME_LENGTH } from '@hallbeam/mirror-protocol'
import type { Preferences } from '@hallbeam/mirror-protocol/sender'
import { ChevronDown } from 'lucide-react'
import type { ReactElement } from 'react'
import { ContentModePicker } from './ContentModePicker'
import { TextField } from './Field'
import styles from './ShareOptions.module.css'

interface ShareOptionsProps {
  preferences: Preferences
  defaultSenderName: string
  onChange(changes: Partial<Preferences>): void
}

export function ShareOptions(props: ShareOptionsProps): ReactElement {
  const { preferences, defaultSenderName, onChange } = props
  return (
    <div className={styles.options}>
      <label className={styles.sound}>
        <input
          type="checkbox"
          checked={preferences.isSoundShared}
          onChange={(event) => onChange({ isSoundShared: event.target.checked })}
        />
        Share sound
      </label>
      <details>
        <summary className={styles.summary}>
          More options
          <ChevronDown size={16} />
        </summary>
        <div className={styles.panel}>
          <ContentModePicker
            contentMode={preferences.contentMode}
            onChange={(contentMode) => onChange({ contentMode })}
          />
          <TextField
            label="Device name"
            value={preferences.senderName}
            placeholder={defaultSenderName}
            maxLength={MAX_SENDER_NAME_LENGTH}
            onChange={(event) => onChange({ senderName: event.target.value })}
          />
        </div>
      </details>
    </div>
  )
}
