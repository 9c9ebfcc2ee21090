import { useId, type ComponentProps, type ReactElement, type ReactNode } from 'react'
import styles from './Field.module.css'

export interface FieldProps {
  label: string
  error?: string | null
}

type InputAttributes = Pick<ComponentProps<'input'>, 'id' | 'aria-invalid' | 'aria-describedby'>

/** Ties a label and an error to the input that `children` renders. */
export function Field({
  label,
  error,
  children,
}: FieldProps & { children: (attributes: InputAttributes) => ReactNode }): ReactElement {
  const id = useId()
  const errorId = error ? `${id}-error` : undefined
  return (
    <div className={styles.field}>
      <label className={styles.label} htmlFor={id}>
        {label}
      </label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': errorId })}
      {error && (
        <p className={styles.error} id={errorId} role="alert">
          {error}
        </p>
      )}
    </div>
  )
}

export function TextField({
  label,
  error,
  suffix,
  ...inputProps
}: FieldProps & ComponentProps<'input'> & { suffix?: ReactNode }): ReactElement {
  return (
    <Field label={label} error={error}>
      {(attributes) => (
        <div className={styles.control}>
          <input autoComplete="off" spellCheck={false} {...attributes} {...inputProps} />
          {suffix}
        </div>
      )}
    </Field>
  )
}
