export const PAIRING_CODE_LENGTH = 6

const PAIRING_CODE_PATTERN = new RegExp(`^[A-HJ-NP-Z2-9]{${PAIRING_CODE_LENGTH}}$`)

/** Returns the canonical form of a code typed in any case or spacing, or null if it is not one. */
export function parsePairingCode(text: string): string | null {
  const code = text.replace(/[\s\p{Pd}]/gu, '').toUpperCase()
  return PAIRING_CODE_PATTERN.test(code) ? code : null
}
