import { millisecondsInSecond } from 'date-fns/constants'
import { useRef, useState, type ReactElement } from 'react'
import { useNowMs } from '../clock/useNowMs'
import { useReceiver } from '../root/receiverContext'
import { PIN_LENGTH } from './pinGate'
import { PinPadView } from './PinPadView'

interface PinPadProps {
  onActivity(): void
  onUnlock(): void
  onCancel(): void
}

function describeLockout(lockoutMs: number): string {
  const seconds = Math.ceil(lockoutMs / millisecondsInSecond)
  const delay = seconds > 90 ? `${Math.ceil(seconds / 60)} min` : `${seconds} s`
  return `Too many wrong tries. Try again in ${delay}.`
}

export function PinPad({ onActivity, onUnlock, onCancel }: PinPadProps): ReactElement {
  const { core, pinGate } = useReceiver()
  // A ref, because two keys can arrive before the next render.
  const digits = useRef('')
  const [digitCount, setDigitCount] = useState(0)
  const [wasWrong, setWasWrong] = useState(false)
  useNowMs(core.clock, millisecondsInSecond)
  const lockoutMs = pinGate.getRemainingLockoutMs()

  function setDigits(value: string): void {
    digits.current = value
    setDigitCount(value.length)
  }

  async function editDigits(value: string): Promise<void> {
    onActivity()
    if (pinGate.getRemainingLockoutMs() > 0 || digits.current.length === PIN_LENGTH) return
    setWasWrong(false)
    setDigits(value)
    if (value.length < PIN_LENGTH) return
    if (await pinGate.checkPin(value)) return onUnlock()
    setWasWrong(true)
    setDigits('')
  }

  const wrongPinProblem = wasWrong ? 'That PIN is wrong. Try again.' : null
  return (
    <PinPadView
      digitCount={digitCount}
      isChecking={digitCount === PIN_LENGTH}
      problem={lockoutMs > 0 ? describeLockout(lockoutMs) : wrongPinProblem}
      onDigit={(digit) => void editDigits(digits.current + digit)}
      onDelete={() => void editDigits(digits.current.slice(0, -1))}
      onCancel={onCancel}
    />
  )
}
