import { alertGalleryEntries } from '../alerts/alertGalleryEntries'
import { mirroringGalleryEntries } from '../mirroring/galleryEntries'
import { signageGalleryEntries } from '../signage/signageGalleryEntries'
import { diagnosticsEntries } from './diagnosticsEntries'
import { displayEntries } from './displayEntries'
import type { GalleryEntry } from './galleryEntry'
import { pairingEntries } from './pairingEntries'

export const galleryEntries: GalleryEntry[] = [
  ...pairingEntries,
  ...displayEntries,
  ...signageGalleryEntries,
  ...mirroringGalleryEntries,
  ...alertGalleryEntries,
  ...diagnosticsEntries,
]
