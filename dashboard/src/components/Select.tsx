import clsx from 'clsx'
import { ChevronDown } from 'lucide-react'
import type { ComponentProps, ReactElement } from 'react'
import styles from './Field.module.css'

type SelectProps = ComponentProps<'select'> & { isFullWidth?: boolean }

/** A toolbar filter, which needs an `aria-label`. Forms use `SelectField`. */
export function Select({ isFullWidth, className, ...selectProps }: SelectProps): ReactElement {
  return (
    <div className={clsx(styles.adorned, !isFullWidth && styles.filter, className)}>
      <select className={clsx(styles.control, styles.select)} {...selectProps} />
      <ChevronDown size={16} />
    </div>
  )
}

/** Renders an `<option>` for each entry of a value-to-label record. */
export function Options({ labels }: { labels: Record<string, string> }): ReactElement[] {
  return Object.entries(labels).map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ))
}
