import './templateFonts.css'
import {
  SignageTemplate,
  type TemplateComponents,
  type TemplateContent,
} from '@hallbeam/signage-templates'
import { tvLayout } from '@hallbeam/theme'
import { QRCodeSVG } from 'qrcode.react'
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react'
import { useNow } from '../../../hooks/useNow'
import { useSession } from '../../../session/useSession'
import { getFileUrl, getThumbnailUrl } from '../../media/mediaApi'
import { parseWebAddress } from '../items'
import styles from './Preview.module.css'

const COUNTDOWN_INTERVAL_MS = 1000

const COMPONENTS: TemplateComponents = {
  Image: ({ uri, fit, onLoad }) => (
    <img
      src={uri}
      alt=""
      className={styles.templateImage}
      style={{ objectFit: fit }}
      onLoad={({ currentTarget }) =>
        onLoad?.({ width: currentTarget.naturalWidth, height: currentTarget.naturalHeight })
      }
    />
  ),
  QrCode: ({ value, size }) => <QRCodeSVG value={value} size={size} level="M" />,
}

/** Completes a typed address as the server will, so that the QR code is the one that will play. */
function normalizeContent(content: TemplateContent): TemplateContent {
  if (content.templateId !== 'link') return content
  const url = parseWebAddress(content.templateFields.url)?.href ?? ''
  return { ...content, templateFields: { ...content.templateFields, url } }
}

interface TemplatePreviewProps {
  content: TemplateContent
  /** Loads full-size photos, and lets a countdown tick every second. */
  isLarge?: boolean
}

/** Draws a template with the TV's own components, at the width of its parent. */
export function TemplatePreview({ content, isLarge }: TemplatePreviewProps): ReactElement {
  const { name = '', accentColor = null, logoMediaId = null } = useSession().organization ?? {}
  const isTicking = isLarge && content.templateId === 'countdown'
  const nowMs = useNow(isTicking ? COUNTDOWN_INTERVAL_MS : undefined)
  const containerRef = useRef<HTMLDivElement>(null)
  const [width, setWidth] = useState(0)

  useLayoutEffect(() => {
    const container = containerRef.current
    if (!container) return
    setWidth(container.clientWidth)
    const observer = new ResizeObserver(([entry]) => setWidth(entry?.contentRect.width ?? 0))
    observer.observe(container)
    return () => observer.disconnect()
  }, [])

  return (
    <div ref={containerRef} className={styles.template} inert aria-hidden>
      {width > 0 && (
        <SignageTemplate
          content={normalizeContent(content)}
          branding={{ organizationName: name, accentColor, logoMediaId }}
          now={nowMs}
          timeZone={null}
          width={width}
          height={(width * tvLayout.height) / tvLayout.width}
          getMediaUri={isLarge ? getFileUrl : getThumbnailUrl}
          components={COMPONENTS}
        />
      )}
    </div>
  )
}
