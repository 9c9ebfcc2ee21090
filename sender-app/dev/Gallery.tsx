import type { ReactElement } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useAppFonts } from '../src/theme/useAppFonts'
import { GALLERY_ENTRIES } from './galleryEntries'

/** Shows one entry, or links to them all. */
export function Gallery({ entryId }: { entryId: string }): ReactElement | null {
  const entry = GALLERY_ENTRIES[entryId]
  if (!useAppFonts()) return null
  if (entry) return <SafeAreaProvider>{entry}</SafeAreaProvider>
  return (
    <ul style={{ overflow: 'auto', flex: 1 }}>
      {Object.keys(GALLERY_ENTRIES).map((id) => (
        <li key={id}>
          <a href={`?gallery=${id}`}>{id}</a>
        </li>
      ))}
    </ul>
  )
}
