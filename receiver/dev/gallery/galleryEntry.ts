import type { ReactElement } from 'react'

export interface GalleryEntry {
  /** Kebab-case and unique; also the screenshot's file name. */
  id: string
  title: string
  /** Drawn on the 960×540 dp canvas, with the fonts loaded. */
  render(): ReactElement
}
