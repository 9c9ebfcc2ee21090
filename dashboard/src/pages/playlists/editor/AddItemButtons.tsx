import { Globe, Images, LayoutTemplate } from 'lucide-react'
import type { ReactElement } from 'react'
import styles from './Editor.module.css'

export type ItemSource = 'template' | 'media' | 'website'

const SOURCES = [
  { source: 'template', icon: LayoutTemplate, name: 'Template', hint: 'Type into a ready design' },
  { source: 'media', icon: Images, name: 'Media', hint: 'Your images and videos' },
  { source: 'website', icon: Globe, name: 'Website', hint: 'A live page or calendar' },
] as const

interface AddItemButtonsProps {
  /** Explains each choice, for a playlist that is still empty. */
  isLarge?: boolean
  onAdd: (source: ItemSource) => void
}

export function AddItemButtons({ isLarge, onAdd }: AddItemButtonsProps): ReactElement {
  return (
    <div className={isLarge ? styles.largeSources : styles.sources}>
      {SOURCES.map(({ source, icon: Icon, name, hint }) => (
        <button
          key={source}
          type="button"
          aria-label={`Add ${name.toLowerCase()}`}
          onClick={() => onAdd(source)}
        >
          <Icon size={isLarge ? 26 : 16} />
          <strong>{name}</strong>
          {isLarge && <span>{hint}</span>}
        </button>
      ))}
    </div>
  )
}
