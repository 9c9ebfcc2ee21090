import type { ServerContext } from '../platform/context.js'
import { ApiError } from '../platform/errors.js'
import { getAvailableBytes } from './diskSpace.js'
import { getUsedBytes } from './mediaRepository.js'

const MAX_UPLOAD_GB = 2
// Uploads leave this much of the disk free, so that the database can still store an alert.
const DISK_HEADROOM_BYTES = 256 * 1024 ** 2

interface Reservation {
  organizationId: string
  sizeBytes: number
}

export interface UploadCapacity {
  /** Runs `upload` if the size limit, the quota and the disk allow it beside other uploads. */
  runWithReservation<Result>(
    reservation: Reservation,
    upload: () => Promise<Result>,
  ): Promise<Result>
}

export function createDiskFullError(): ApiError {
  return new ApiError(
    507,
    'storage_full',
    'The server’s disk has no room for this file. Delete files you no longer use, or ask the server’s operator for more space.',
  )
}

function sumSizes(reservations: Reservation[]): number {
  return reservations.reduce((total, { sizeBytes }) => total + sizeBytes, 0)
}

export function createUploadCapacity({ database, settings }: ServerContext): UploadCapacity {
  const reservations = new Set<Reservation>()

  function assertCapacity({ organizationId, sizeBytes }: Reservation, availableBytes: number) {
    if (sizeBytes > MAX_UPLOAD_GB * 1024 ** 3) {
      throw new ApiError(
        413,
        'media_too_large',
        `Files can be up to ${MAX_UPLOAD_GB} GB. Shorten this one or export it at a lower quality, then upload that.`,
      )
    }
    const ownReservations = [...reservations].filter(
      (reservation) => reservation.organizationId === organizationId,
    )
    const usedBytes = getUsedBytes(database, organizationId) + sumSizes(ownReservations)
    if (usedBytes + sizeBytes > settings.mediaQuotaBytes) {
      throw new ApiError(
        413,
        'media_quota_exceeded',
        'Your media library has no room for this file. Delete files you no longer use, then try again.',
      )
    }
    if (sumSizes([...reservations]) + sizeBytes + DISK_HEADROOM_BYTES > availableBytes) {
      throw createDiskFullError()
    }
  }

  return {
    async runWithReservation(reservation, upload) {
      assertCapacity(reservation, await getAvailableBytes(settings.mediaDirectory))
      reservations.add(reservation)
      try {
        return await upload()
      } finally {
        reservations.delete(reservation)
      }
    },
  }
}
