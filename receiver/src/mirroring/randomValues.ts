import { MIRRORING_CODE_LENGTH } from '@hallbeam/mirror-protocol'
import { bytesToHex } from '@noble/hashes/utils.js'

const TOKEN_BYTE_COUNT = 16
const CODE_COUNT = 10 ** MIRRORING_CODE_LENGTH

export type GetRandomBytes = (byteCount: number) => Uint8Array

/** Returns 128 random bits as hexadecimal text. */
export function generateToken(getRandomBytes: GetRandomBytes): string {
  return bytesToHex(getRandomBytes(TOKEN_BYTE_COUNT))
}

/** Returns a random mirroring code that differs from `previousCode`. */
export function generateCode(getRandomBytes: GetRandomBytes, previousCode: string): string {
  // 48 bits make the modulo bias negligible.
  const step = 1 + (parseInt(bytesToHex(getRandomBytes(6)), 16) % (CODE_COUNT - 1))
  return String((Number(previousCode) + step) % CODE_COUNT).padStart(MIRRORING_CODE_LENGTH, '0')
}
