export type MediaRefusalCode = 'unsupported_media' | 'damaged_media' | 'media_too_large'

/** A file that displays cannot play. `message` gives its uploader the cause and the remedy. */
export class MediaRefusal extends Error {
  constructor(
    readonly code: MediaRefusalCode,
    message: string,
  ) {
    super(message)
  }
}

export function createDamagedFileRefusal(kind: 'image' | 'video'): MediaRefusal {
  return new MediaRefusal(
    'damaged_media',
    `This ${kind} is damaged or incomplete. Copy or export it again from the original, then upload the new file.`,
  )
}
