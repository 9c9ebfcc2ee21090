export { SignageTemplate, type SignageTemplateProps } from './SignageTemplate'
export * from './catalog'
export * from './dateFormats'
export { findTextScale, getFontSize, type TextBlock } from './text/textFitting'
export { getDirectionStyle, isRightToLeft } from './text/textDirection'
export type {
  TemplateBranding,
  TemplateComponents,
  TemplateContent,
  TemplateId,
  TemplateImageProps,
  TemplateQrCodeProps,
} from './types'
