import { Eye, EyeOff } from 'lucide-react'
import { useState, type ComponentProps, type ReactElement } from 'react'
import { Field, IconButton, Input, type FieldProps } from '../../components'
import styles from './PasswordField.module.css'

export const NEW_PASSWORD_HINT = 'At least 12 characters. A few unrelated words work well.'

export function PasswordField({
  label,
  hint,
  error,
  ...inputProps
}: FieldProps & ComponentProps<'input'>): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false)
  return (
    <Field label={label} hint={hint} error={error}>
      {(controlProps) => (
        <div className={styles.control}>
          <Input
            type={isRevealed ? 'text' : 'password'}
            autoCapitalize="none"
            spellCheck={false}
            {...controlProps}
            {...inputProps}
          />
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            onClick={() => setIsRevealed(!isRevealed)}
          />
        </div>
      )}
    </Field>
  )
}
