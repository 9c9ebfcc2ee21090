import clsx from 'clsx'
import { Search } from 'lucide-react'
import { useState, type ReactElement } from 'react'
import { useDebouncedCallback } from 'use-debounce'
import { Input } from './Field'
import styles from './Field.module.css'

const DEBOUNCE_DELAY_MS = 250
const MAXIMUM_SEARCH_LENGTH = 100

interface SearchInputProps {
  /** The accessible name and the placeholder. */
  label: string
  value: string
  /** Debounced. */
  onChange: (value: string) => void
}

export function SearchInput({ label, value, onChange }: SearchInputProps): ReactElement {
  const [text, setText] = useState(value)
  const [previousValue, setPreviousValue] = useState(value)
  const emitChange = useDebouncedCallback(onChange, DEBOUNCE_DELAY_MS)

  // Adopts an external change of `value`, unless newer typing is waiting to be emitted.
  if (value !== previousValue) {
    setPreviousValue(value)
    if (!emitChange.isPending()) setText(value)
  }

  return (
    <div className={clsx(styles.adorned, styles.search)}>
      <Search size={16} />
      <Input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAXIMUM_SEARCH_LENGTH}
        value={text}
        onChange={(event) => {
          setText(event.target.value)
          emitChange(event.target.value)
        }}
        onKeyDown={(event) => {
          if (event.key !== 'Enter') return
          // Enter searches at once, and must not submit an enclosing form.
          event.preventDefault()
          emitChange.flush()
        }}
      />
    </div>
  )
}
