import { Globe, ImageOff, type LucideIcon } from 'lucide-react'
import { memo, type ReactElement } from 'react'
import { MediaThumbnail } from '../../media/MediaThumbnail'
import { MediaViewer, type VideoPlayback } from '../../media/MediaViewer'
import { parseWebAddress } from '../items'
import type { Item, MediaById } from '../playlistApi'
import styles from './Preview.module.css'
import { TemplatePreview } from './TemplatePreview'

interface ItemProps {
  item: Item
  mediaById: MediaById
}

export function BlankPreview({ icon: Icon }: { icon: LucideIcon }): ReactElement {
  return (
    <div className={styles.blank}>
      <Icon />
    </div>
  )
}

/** A drawing, because most websites refuse to load in a frame. A display loads them top-level. */
function WebsitePreview({ address }: { address: string }): ReactElement {
  return (
    <div className={styles.website} inert aria-hidden>
      <div className={styles.browser}>
        <div className={styles.browserBar}>
          <i />
          <i />
          <i />
        </div>
        <Globe />
        <span>{parseWebAddress(address)?.host ?? 'Website'}</span>
      </div>
    </div>
  )
}

/** A decorative 16:9 picture of an item, which fills the width of its parent. */
export const ItemThumbnail = memo(function ItemThumbnail({ item, mediaById }: ItemProps) {
  if (item.kind === 'template') return <TemplatePreview content={item} />
  if (item.kind === 'website') return <WebsitePreview address={item.url} />
  const asset = mediaById.get(item.mediaId)
  return asset ? (
    <MediaThumbnail asset={asset} backdrop="screen" />
  ) : (
    <BlankPreview icon={ImageOff} />
  )
})

interface ItemScreenProps extends ItemProps {
  playback?: VideoPlayback
}

/** An item at full quality, in the frame of a TV. */
export function ItemScreen({ item, mediaById, playback }: ItemScreenProps): ReactElement {
  const asset = 'mediaId' in item ? mediaById.get(item.mediaId) : undefined

  function renderContent(): ReactElement {
    if (item.kind === 'template') return <TemplatePreview content={item} isLarge />
    if (!asset) return <ItemThumbnail item={item} mediaById={mediaById} />
    return <MediaViewer key={asset.id} asset={asset} playback={playback} />
  }

  return (
    <figure aria-label="Preview" className={styles.screen}>
      {renderContent()}
    </figure>
  )
}
