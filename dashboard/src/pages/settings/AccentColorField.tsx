import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { tvColors } from '@hallbeam/theme'
import { Button, Field, Input } from '../../components'
import styles from './AccentColorField.module.css'

export function isHexColor(text: string | null): text is string {
  return /^#[0-9a-f]{6}$/i.test(text ?? '')
}

/** Edits the `accentColor` value of the enclosing `Form`; null selects the product's own. */
export function AccentColorField(): ReactElement {
  const { field, fieldState } = useController<{ accentColor: string | null }>({
    name: 'accentColor',
  })
  return (
    <Field
      label="Accent color"
      hint="Displays adjust it where text would be hard to read."
      error={fieldState.error?.message}
    >
      {(controlProps) => (
        <div className={styles.row}>
          <input
            type="color"
            aria-label="Pick a color"
            value={isHexColor(field.value) ? field.value : tvColors.accent}
            onChange={(event) => field.onChange(event.target.value.toUpperCase())}
          />
          <Input
            {...controlProps}
            {...field}
            placeholder="Default"
            autoComplete="off"
            spellCheck={false}
            value={field.value ?? ''}
            onChange={(event) => field.onChange(event.target.value.trim() || null)}
          />
          {field.value && (
            <Button variant="ghost" onClick={() => field.onChange(null)}>
              Use default
            </Button>
          )}
        </div>
      )}
    </Field>
  )
}
