import { Keyboard, ScanLine } from 'lucide-react'
import { useState, type ReactElement } from 'react'
import { useFormContext } from 'react-hook-form'
import { Button, Field, Input } from '../../../components'
import { CodeScanner } from './CodeScanner'
import styles from './Pairing.module.css'
import { PAIRING_CODE_LENGTH, parsePairingCode } from './pairingCode'

const FORMAT_MESSAGE = `Enter the ${PAIRING_CODE_LENGTH} characters on the TV. Codes never use O, I, 0 or 1.`

/** Edits the `code` value of the enclosing `Form`. */
export function PairingCodeField({ onScan }: { onScan?: () => void }): ReactElement {
  const { register, setValue, formState } = useFormContext<{ code: string }>()
  const [isScanning, setIsScanning] = useState(false)

  function acceptScannedCode(code: string): void {
    setValue('code', code, { shouldDirty: true, shouldValidate: true })
    setIsScanning(false)
    onScan?.()
  }

  return (
    <>
      <Field label="Pairing code" error={formState.errors.code?.message}>
        {(controlProps) => (
          <div className={styles.codeRow}>
            <Input
              {...controlProps}
              {...register('code', {
                setValueAs: (text: string) => parsePairingCode(text) ?? text,
                validate: (text) => parsePairingCode(text) !== null || FORMAT_MESSAGE,
              })}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect="off"
              spellCheck={false}
            />
            <Button
              icon={isScanning ? Keyboard : ScanLine}
              onClick={() => setIsScanning(!isScanning)}
            >
              {isScanning ? 'Type it' : 'Scan'}
            </Button>
          </div>
        )}
      </Field>
      {isScanning && <CodeScanner onScan={acceptScannedCode} />}
    </>
  )
}
