import { getCodeError } from '@hallbeam/mirror-protocol/sender'
import { useRef, useState, type RefObject } from 'react'

interface CodeEntry {
  code: string
  error: string | null
  ref: RefObject<HTMLInputElement | null>
  onChange(code: string): void
}

/** Returns the props of a `CodeField`, and a check that shows the error and focuses the field. */
export function useCodeEntry(): [CodeEntry, validateCode: () => boolean] {
  const [code, setCode] = useState('')
  const [error, setError] = useState<string | null>(null)
  const ref = useRef<HTMLInputElement>(null)

  function onChange(nextCode: string): void {
    setCode(nextCode)
    setError(null)
  }

  function validateCode(): boolean {
    const codeError = getCodeError(code)
    setError(codeError)
    if (codeError) ref.current?.focus()
    return !codeError
  }

  return [{ code, error, ref, onChange }, validateCode]
}
