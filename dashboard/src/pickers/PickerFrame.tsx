import type { ReactElement, ReactNode } from 'react'
import { Button, Checkbox, ChoiceGroup, SecondaryText, type FieldProps } from '../components'
import { formatNumber } from '../formatting'
import styles from './PickerFrame.module.css'

export interface PickerProps extends FieldProps {
  value: string[]
  onChange: (value: string[]) => void
}

interface PickerOptionsProps extends Pick<PickerProps, 'value' | 'onChange'> {
  options: { value: string; label: string; description?: string }[]
  emptyMessage: string
}

export function PickerFrame({
  value,
  onChange,
  search,
  children,
  ...fieldProps
}: PickerProps & { search: ReactNode; children: ReactNode }): ReactElement {
  return (
    <ChoiceGroup {...fieldProps}>
      <div className={styles.frame}>
        {search && <div className={styles.search}>{search}</div>}
        <div className={styles.options}>{children}</div>
        <div className={styles.footer}>
          <SecondaryText aria-live="polite">{formatNumber(value.length)} selected</SecondaryText>
          {value.length > 0 && (
            <Button variant="ghost" size="small" onClick={() => onChange([])}>
              Clear
            </Button>
          )}
        </div>
      </div>
    </ChoiceGroup>
  )
}

export function PickerOptions({
  options,
  value,
  onChange,
  emptyMessage,
}: PickerOptionsProps): ReactNode {
  if (options.length === 0) return <PickerNote>{emptyMessage}</PickerNote>
  return options.map((option) => (
    <Checkbox
      key={option.value}
      label={option.label}
      description={option.description}
      checked={value.includes(option.value)}
      onChange={({ target }) =>
        onChange(
          target.checked
            ? [...value, option.value]
            : value.filter((entry) => entry !== option.value),
        )
      }
    />
  ))
}

export function PickerNote({ children }: { children: ReactNode }): ReactElement {
  return <p className={styles.note}>{children}</p>
}
