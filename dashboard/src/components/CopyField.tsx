import { Check, Copy } from 'lucide-react'
import { useState, type ReactElement, type ReactNode } from 'react'
import { Button } from './Button'
import styles from './CopyField.module.css'
import { Field, Input } from './Field'

interface CopyFieldProps {
  label: string
  value: string
  hint?: ReactNode
}

export function CopyField({ label, value, hint }: CopyFieldProps): ReactElement {
  const [copiedValue, setCopiedValue] = useState<string>()
  const [error, setError] = useState<string>()
  const isCopied = copiedValue === value

  async function copyValue(): Promise<void> {
    try {
      await navigator.clipboard.writeText(value)
      setCopiedValue(value)
    } catch {
      setError('Your browser blocked copying. Select the text and copy it yourself.')
    }
  }

  return (
    <Field label={label} hint={hint} error={error}>
      {(controlProps) => (
        <div className={styles.row}>
          <Input
            {...controlProps}
            readOnly
            value={value}
            onFocus={(event) => event.target.select()}
          />
          <Button
            icon={isCopied ? Check : Copy}
            aria-live="polite"
            onClick={() => void copyValue()}
          >
            {isCopied ? 'Copied' : 'Copy'}
          </Button>
        </div>
      )}
    </Field>
  )
}
