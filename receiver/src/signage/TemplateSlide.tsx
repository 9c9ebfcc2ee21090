import {
  SignageTemplate,
  type SignageTemplateProps,
  type TemplateImageProps,
  type TemplateQrCodeProps,
} from '@hallbeam/signage-templates'
import { createContext, memo, useContext, useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View, type LayoutRectangle } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import type { SignageViews } from '../platform/signage/signagePlatform'

interface ImageTracker {
  ImageView: SignageViews['ImageView']
  handleSettled(uri: string): void
}

const ImageTrackerContext = createContext<ImageTracker | null>(null)

/** A picture that fails still counts as settled: the text matters more than the picture. */
function TrackedImage(props: TemplateImageProps): ReactElement | null {
  const tracker = useContext(ImageTrackerContext)
  if (!tracker) return null
  const handleSettled = (): void => tracker.handleSettled(props.uri)
  return <tracker.ImageView {...props} onReady={handleSettled} onError={handleSettled} />
}

/** The lowest error correction gives the largest modules, which scan from furthest away. */
const TemplateQrCode = memo(function TemplateQrCode({ value, size }: TemplateQrCodeProps) {
  return <QRCode value={value} size={size} ecl="L" />
})

const TEMPLATE_COMPONENTS = { Image: TrackedImage, QrCode: TemplateQrCode }

interface TemplateSlideProps extends Omit<SignageTemplateProps, 'width' | 'height' | 'components'> {
  ImageView: SignageViews['ImageView']
  /** Called once the template is laid out and its logo and photo have loaded. */
  onReady?(): void
}

/** A template that fills its parent. */
export function TemplateSlide({ ImageView, onReady, ...props }: TemplateSlideProps): ReactElement {
  const { content, branding, getMediaUri } = props
  const [layout, setLayout] = useState<LayoutRectangle | null>(null)
  const [settledUris, setSettledUris] = useState<string[]>([])
  const photoMediaId =
    content.templateId === 'announcement' ? content.templateFields.photoMediaId : null
  const imageUris = [branding.logoMediaId, photoMediaId].map((id) => id && getMediaUri(id))
  const isReady = layout !== null && imageUris.every((uri) => !uri || settledUris.includes(uri))

  useEffect(() => {
    if (isReady) onReady?.()
  }, [isReady, onReady])

  function handleSettled(uri: string): void {
    setSettledUris((uris) => (uris.includes(uri) ? uris : [...uris, uri]))
  }

  return (
    <View
      testID="template-slide"
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {layout && (
        <ImageTrackerContext value={{ ImageView, handleSettled }}>
          <SignageTemplate
            {...props}
            width={layout.width}
            height={layout.height}
            components={TEMPLATE_COMPONENTS}
          />
        </ImageTrackerContext>
      )}
    </View>
  )
}
