import { getCodeError } from '@hallbeam/mirror-protocol/sender'
import { useState, type ReactElement, type ReactNode } from 'react'
import { Button } from '../components/Button'
import { Card } from '../components/Card'
import { CodeField } from './CodeField'

interface CodeFormProps {
  /** Shown above the field. */
  children?: ReactNode
  onSubmit(code: string): void
}

export function CodeForm({ children, onSubmit }: CodeFormProps): ReactElement {
  const [code, setCode] = useState('')
  const [error, setError] = useState<string | null>(null)

  function submitForm(): void {
    const codeError = getCodeError(code)
    setError(codeError)
    if (!codeError) onSubmit(code)
  }

  return (
    <Card>
      {children}
      <CodeField
        code={code}
        error={error}
        onChange={(nextCode) => {
          setCode(nextCode)
          setError(null)
        }}
      />
      <Button icon="cast" label="Share screen" onPress={submitForm} />
    </Card>
  )
}
