import clsx from 'clsx'
import { useId, type ComponentProps, type ReactElement, type ReactNode } from 'react'
import styles from './Field.module.css'
import { Select } from './Select'

export interface FieldProps {
  label: string
  hint?: ReactNode
  error?: string
}

interface ControlProps {
  id: string
  'aria-invalid': boolean
  'aria-describedby': string | undefined
}

/** Associates a label, a hint and an error with the control that `children` renders. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: (controlProps: ControlProps) => ReactNode }): ReactElement {
  const id = useId()
  const messageId = `${id}-message`
  return (
    <div className={styles.field}>
      <label htmlFor={id} className={styles.label}>
        {label}
      </label>
      {children({
        id,
        'aria-invalid': Boolean(error),
        'aria-describedby': error || hint ? messageId : undefined,
      })}
      <FieldMessage id={messageId} hint={hint} error={error} />
    </div>
  )
}

export function FieldMessage({
  id,
  hint,
  error,
}: Omit<FieldProps, 'label'> & { id?: string }): ReactNode {
  if (error) {
    return (
      <p id={id} role="alert" className={styles.error}>
        {error}
      </p>
    )
  }
  return hint ? (
    <p id={id} className={styles.hint}>
      {hint}
    </p>
  ) : null
}

export function Input({ className, ...inputProps }: ComponentProps<'input'>): ReactElement {
  return <input className={clsx(styles.control, className)} {...inputProps} />
}

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: FieldProps & ComponentProps<'input'>): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      {(controlProps) => <Input {...controlProps} {...inputProps} />}
    </Field>
  )
}

export function TextAreaField({
  label,
  hint,
  error,
  className,
  ...textAreaProps
}: FieldProps & ComponentProps<'textarea'>): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      {(controlProps) => (
        <textarea
          rows={3}
          className={clsx(styles.control, styles.textArea, className)}
          {...controlProps}
          {...textAreaProps}
        />
      )}
    </Field>
  )
}

export function SelectField({
  label,
  hint,
  error,
  ...selectProps
}: FieldProps & ComponentProps<'select'>): ReactElement {
  return (
    <Field label={label} hint={hint} error={error}>
      {(controlProps) => <Select isFullWidth {...controlProps} {...selectProps} />}
    </Field>
  )
}
