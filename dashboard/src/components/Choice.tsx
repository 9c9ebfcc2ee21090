import clsx from 'clsx'
import { useId, type ComponentProps, type ReactElement, type ReactNode } from 'react'
import styles from './Choice.module.css'
import { FieldMessage, type FieldProps } from './Field'
import fieldStyles from './Field.module.css'

type ChoiceProps = ComponentProps<'input'> & {
  label: string
  description?: ReactNode
  isLabelHidden?: boolean
}

function Choice({
  label,
  description,
  isLabelHidden,
  className,
  ...inputProps
}: ChoiceProps): ReactElement {
  const id = useId()
  return (
    <label className={clsx(styles.choice, className)}>
      <input
        aria-labelledby={`${id}-label`}
        aria-describedby={description ? `${id}-description` : undefined}
        {...inputProps}
      />
      <span className={isLabelHidden ? 'visually-hidden' : styles.text}>
        <span id={`${id}-label`}>{label}</span>
        {description && (
          <span id={`${id}-description`} className={styles.description}>
            {description}
          </span>
        )}
      </span>
    </label>
  )
}

export function Checkbox(props: ChoiceProps): ReactElement {
  return <Choice type="checkbox" className={styles.checkbox} {...props} />
}

export function Radio(props: ChoiceProps): ReactElement {
  return <Choice type="radio" className={styles.radio} {...props} />
}

export function Switch(props: ChoiceProps): ReactElement {
  return <Choice type="checkbox" role="switch" className={styles.switch} {...props} />
}

/** Groups `Radio` or `Checkbox` controls under one label. */
export function ChoiceGroup({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <fieldset>
      <legend className={fieldStyles.label}>{label}</legend>
      <div className={styles.group}>
        {children}
        <FieldMessage hint={hint} error={error} />
      </div>
    </fieldset>
  )
}
