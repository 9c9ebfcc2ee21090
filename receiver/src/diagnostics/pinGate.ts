import { pbkdf2Async } from '@noble/hashes/pbkdf2.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'
import { z } from 'zod'
import type { Core } from '../root/core'
import type { SyncResponse } from '../root/featureContext'
import { createJsonSlot } from '../storage/jsonSlot'

export const PIN_LENGTH = 6
export const FREE_ATTEMPT_COUNT = 5
export const INITIAL_LOCKOUT_MS = 30_000
const MAXIMUM_LOCKOUT_MS = 15 * 60_000

type AdminPinHash = SyncResponse['settings']['adminPin']

/** Checks the admin PIN offline, with a delay that doubles from the fifth wrong try on. */
export interface PinGate {
  /** A restart begins the current delay again, so pulling the plug gains no tries. */
  restore(): Promise<void>
  getRemainingLockoutMs(): number
  /** Resolves to false without checking while a delay runs. */
  checkPin(pin: string): Promise<boolean>
  clear(): Promise<void>
}

async function matchesHash(pin: string, adminPin: AdminPinHash): Promise<boolean> {
  const options = { c: adminPin.iterationCount, dkLen: adminPin.hash.length / 2 }
  const key = await pbkdf2Async(sha256, pin, hexToBytes(adminPin.salt), options)
  return bytesToHex(key) === adminPin.hash
}

export function createPinGate(core: Core): PinGate {
  const { clock } = core
  const slot = createJsonSlot(core.services.keyValueStore, 'pinFailureCount', z.number())
  let failureCount = 0
  let lockedUntilMs = 0

  function setFailureCount(count: number): void {
    failureCount = count
    const doublingCount = count - FREE_ATTEMPT_COUNT
    const lockoutMs = Math.min(MAXIMUM_LOCKOUT_MS, INITIAL_LOCKOUT_MS * 2 ** doublingCount)
    lockedUntilMs = doublingCount < 0 ? 0 : clock.getMonotonicMs() + lockoutMs
  }

  const getRemainingLockoutMs = (): number => Math.max(0, lockedUntilMs - clock.getMonotonicMs())

  return {
    getRemainingLockoutMs,
    async restore() {
      setFailureCount((await slot.read()) ?? 0)
    },
    async checkPin(pin) {
      const adminPin =
        core.syncStore.getState().response?.settings.adminPin ??
        (await core.displayCache.readAdminPin().catch(() => null))
      if (!adminPin || getRemainingLockoutMs() > 0) return false
      const isCorrect = await matchesHash(pin, adminPin)
      setFailureCount(isCorrect ? 0 : failureCount + 1)
      if (failureCount >= FREE_ATTEMPT_COUNT) {
        core.log.warn(`Admin PIN entered wrongly ${failureCount} times in a row`)
      }
      await core.runGuarded('Storing the PIN failure count', () => slot.write(failureCount))
      return isCorrect
    },
    clear() {
      setFailureCount(0)
      return slot.remove()
    },
  }
}
