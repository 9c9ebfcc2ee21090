import { CONTENT_MODES, type ContentMode } from '@hallbeam/mirror-protocol/sender'
import { Film, Type } from 'lucide-react'
import type { ReactElement } from 'react'
import styles from './ContentModePicker.module.css'

const OPTIONS = {
  text: { label: 'Sharp text', Icon: Type },
  video: { label: 'Smooth video', Icon: Film },
}

interface ContentModePickerProps {
  contentMode: ContentMode
  onChange(contentMode: ContentMode): void
}

export function ContentModePicker({ contentMode, onChange }: ContentModePickerProps): ReactElement {
  return (
    <div className={styles.picker} role="radiogroup" aria-label="Picture">
      {CONTENT_MODES.map((mode) => {
        const { label, Icon } = OPTIONS[mode]
        return (
          <label key={mode} className={styles.option}>
            <input
              type="radio"
              name="contentMode"
              checked={mode === contentMode}
              onChange={() => onChange(mode)}
            />
            <Icon size={16} />
            {label}
          </label>
        )
      })}
    </div>
  )
}
