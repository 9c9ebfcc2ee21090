import { MIRRORING_CODE_LENGTH } from '../whip'
import { isValidConnectionName } from './displayLink'

/** Keeps the digits of typed or pasted text. Full-width digits from an IME count as digits. */
export function sanitizeCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, MIRRORING_CODE_LENGTH)
}

export function getCodeError(code: string): string | null {
  if (code.length === MIRRORING_CODE_LENGTH) return null
  return `Enter the ${MIRRORING_CODE_LENGTH} digits shown on the display.`
}

export function getConnectionNameError(name: string): string | null {
  return isValidConnectionName(name) ? null : 'Enter the name shown on the display.'
}
