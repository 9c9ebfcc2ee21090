import type { GalleryEntry } from './galleryEntry'

export const galleryEntries: GalleryEntry[] = []
