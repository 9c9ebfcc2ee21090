import { MIRRORING_CODE_LENGTH } from '@hallbeam/mirror-protocol'
import { sanitizeCode } from '@hallbeam/mirror-protocol/sender'
import { clsx } from 'clsx'
import type { ReactElement, Ref } from 'react'
import styles from './CodeField.module.css'
import { Field } from './Field'

interface CodeFieldProps {
  code: string
  error: string | null
  autoFocus: boolean
  ref: Ref<HTMLInputElement>
  onChange(code: string): void
}

/** One real input drawn as separate cells, so that pasting and screen readers work as usual. */
export function CodeField({ code, error, autoFocus, ref, onChange }: CodeFieldProps): ReactElement {
  const activeIndex = Math.min(code.length, MIRRORING_CODE_LENGTH - 1)
  return (
    <Field label="Code" error={error}>
      {(attributes) => (
        <div className={styles.cells}>
          <input
            {...attributes}
            ref={ref}
            className={styles.input}
            value={code}
            inputMode="numeric"
            autoComplete="off"
            autoFocus={autoFocus}
            onChange={(event) => onChange(sanitizeCode(event.target.value))}
            onSelect={({ currentTarget: input }) => {
              // The caret is invisible, so it stays after the last digit.
              if (input.selectionStart !== input.selectionEnd) return
              input.setSelectionRange(input.value.length, input.value.length)
            }}
          />
          {Array.from({ length: MIRRORING_CODE_LENGTH }, (_, index) => (
            <span
              key={index}
              className={clsx(styles.cell, index === activeIndex && styles.active)}
              aria-hidden
            >
              {code[index]}
            </span>
          ))}
        </div>
      )}
    </Field>
  )
}
