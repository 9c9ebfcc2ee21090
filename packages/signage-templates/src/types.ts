import type { Schemas } from '@hallbeam/api-client'
import type { ComponentType } from 'react'
import type { TemplatePalette } from './palette'

export type TemplateContent = Schemas['TemplateContent']
export type TemplateId = TemplateContent['templateId']

export interface TemplateBranding {
  organizationName: string
  accentColor: string | null
  logoMediaId: string | null
}

/** An image that fills its parent. */
export interface TemplateImageProps {
  uri: string
  fit: 'cover' | 'contain'
  onLoad?: (size: { width: number; height: number }) => void
}

/** A black-on-white QR code without a quiet zone. */
export interface TemplateQrCodeProps {
  value: string
  size: number
}

/** The parts that the TV and the dashboard draw with different libraries. */
export interface TemplateComponents {
  Image: ComponentType<TemplateImageProps>
  QrCode: ComponentType<TemplateQrCodeProps>
}

/** Everything that a template needs besides its fields. Lengths are in layout dp. */
export interface TemplateEnvironment {
  /** The height of the canvas, which is lower with the footer strip. */
  height: number
  palette: TemplatePalette
  branding: TemplateBranding
  /** Epoch milliseconds. */
  now: number
  /** An IANA name, or null for the device's time zone. */
  timeZone: string | null
  /** Returns null for a file that is not available. */
  getMediaUri: (mediaId: string) => string | null
  components: TemplateComponents
}

export interface TemplateProps<Fields> {
  fields: Fields
  environment: TemplateEnvironment
}
