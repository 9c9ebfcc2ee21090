import type { TemplateImageProps } from '@hallbeam/signage-templates'
import type { ComponentType } from 'react'

export interface StoredFile {
  name: string
  sizeBytes: number
  /** What the image and video views load. */
  uri: string
}

export interface DownloadRequest {
  url: string
  headers: Record<string, string>
  fileName: string
  /** The bytes of `fileName` to keep; the rest is requested as a range. */
  offsetBytes: number
  signal: AbortSignal
}

/** One flat, persistent directory. */
export interface MediaStorage {
  listFiles(): Promise<StoredFile[]>
  getFreeBytes(): Promise<number>
  /** Rejects on an HTTP error, a broken connection or `signal`, and keeps what was received. */
  downloadFile(request: DownloadRequest): Promise<void>
  /** Lower-case hexadecimal. */
  computeMd5(fileName: string): Promise<string>
  /** Atomic. Returns the new URI. */
  moveFile(sourceName: string, targetName: string): Promise<string>
  /** Does nothing if the file does not exist. */
  deleteFile(fileName: string): Promise<void>
}

/** A view that fills its parent and says when it can be shown without a blank frame. */
export interface LoadingViewProps {
  uri: string
  onReady(): void
  /** `reason` reaches the dashboard, so it is written for an administrator. */
  onError(reason: string): void
}

export type ImageViewProps = TemplateImageProps & LoadingViewProps

export interface VideoViewProps extends LoadingViewProps {
  isPlaying: boolean
  onProgress(positionMs: number, durationMs: number): void
  onEnd(): void
}

export interface SignageViews {
  ImageView: ComponentType<ImageViewProps>
  VideoView: ComponentType<VideoViewProps>
  WebsiteView: ComponentType<LoadingViewProps>
}

export interface SignagePlatform {
  mediaStorage: MediaStorage
  views: SignageViews
}
