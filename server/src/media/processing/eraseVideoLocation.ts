import { open, type FileHandle } from 'node:fs/promises'

const SHORT_HEADER_SIZE_BYTES = 8
const LONG_HEADER_SIZE_BYTES = 16
const TYPE_OFFSET_BYTES = 4
const MAX_METADATA_SIZE_BYTES = 16 * 1024 ** 2
// Bounds the reads for a malformed file. A fragmented video has two boxes for each fragment.
const MAX_BOX_COUNT = 100_000
const CONTAINER_TYPES = ['moov', 'trak']
const METADATA_TYPES = ['udta', 'meta', 'uuid']
// The tags of Android, 3GPP, Apple and XMP, in that order.
const LOCATION_TAG = /©xyz|loci|quicktime\.location|GPS/

interface Box {
  type: string
  offset: number
  contentOffset: number
  endOffset: number
}

/**
 * Turns each MP4 or MOV metadata box that holds a location into a zeroed `free` box, which players
 * skip. The sizes do not change, so the sample offsets stay valid.
 */
export async function eraseVideoLocation(filePath: string): Promise<void> {
  const file = await open(filePath, 'r+')
  try {
    const pendingRanges = [{ offset: 0, endOffset: (await file.stat()).size }]
    for (let boxCount = 0; boxCount < MAX_BOX_COUNT; boxCount += 1) {
      const range = pendingRanges.pop()
      if (!range) break
      const box = await readBox(file, range.offset, range.endOffset)
      if (!box) continue
      pendingRanges.push({ offset: box.endOffset, endOffset: range.endOffset })
      if (CONTAINER_TYPES.includes(box.type)) {
        pendingRanges.push({ offset: box.contentOffset, endOffset: box.endOffset })
      } else if (METADATA_TYPES.includes(box.type)) {
        await eraseLocationBox(file, box)
      }
    }
  } finally {
    await file.close()
  }
}

/** Returns undefined unless a whole box lies between `offset` and `parentEndOffset`. */
async function readBox(
  file: FileHandle,
  offset: number,
  parentEndOffset: number,
): Promise<Box | undefined> {
  const { buffer: header } = await file.read(Buffer.alloc(LONG_HEADER_SIZE_BYTES), {
    position: offset,
  })
  // ISO/IEC 14496-12: the size 1 announces a 64-bit size, and 0 extends the box to the end.
  const shortSizeBytes = header.readUInt32BE()
  const hasLongSize = shortSizeBytes === 1
  const sizeBytes = hasLongSize
    ? Number(header.readBigUInt64BE(SHORT_HEADER_SIZE_BYTES))
    : shortSizeBytes || parentEndOffset - offset
  const contentOffset = offset + (hasLongSize ? LONG_HEADER_SIZE_BYTES : SHORT_HEADER_SIZE_BYTES)
  const endOffset = offset + sizeBytes
  if (endOffset < contentOffset || endOffset > parentEndOffset) return undefined
  const type = header.toString('latin1', TYPE_OFFSET_BYTES, SHORT_HEADER_SIZE_BYTES)
  return { type, offset, contentOffset, endOffset }
}

async function eraseLocationBox(file: FileHandle, box: Box): Promise<void> {
  const sizeBytes = box.endOffset - box.contentOffset
  if (sizeBytes > MAX_METADATA_SIZE_BYTES) return
  const { buffer } = await file.read(Buffer.alloc(sizeBytes), { position: box.contentOffset })
  if (!LOCATION_TAG.test(buffer.toString('latin1'))) return
  await file.write(buffer.fill(0), 0, sizeBytes, box.contentOffset)
  await file.write('free', box.offset + TYPE_OFFSET_BYTES)
}
