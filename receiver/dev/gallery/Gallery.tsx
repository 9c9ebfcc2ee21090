import { spacing, tvColors } from '@hallbeam/theme'
import type { ComponentType, ReactElement } from 'react'
import { ScrollView, StyleSheet, Text, View } from 'react-native'
import { Canvas } from '../../src/components/Canvas'
import { RemoteControlContext } from '../../src/components/focus'
import { useAreFontsSettled } from '../../src/components/fonts'
import { textStyles } from '../../src/components/textStyles'
import type { RemoteControl } from '../../src/platform/remoteControl'
import { galleryEntries } from './galleryEntries'

/** Draws one entry, or the list of entries when `entryId` names none. */
export function createGallery(entryId: string, remoteControl: RemoteControl): ComponentType {
  return function GalleryRoot() {
    return (
      <RemoteControlContext value={remoteControl}>
        <Gallery entryId={entryId} />
      </RemoteControlContext>
    )
  }
}

function Gallery({ entryId }: { entryId: string }): ReactElement | null {
  const entry = galleryEntries.find(({ id }) => id === entryId)
  if (!useAreFontsSettled()) return null
  if (!entry) return <GalleryList />
  return (
    <Canvas>
      <View style={styles.entry} testID="gallery-entry">
        {entry.render()}
      </View>
    </Canvas>
  )
}

function GalleryList(): ReactElement {
  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.listContent}>
      <Text style={textStyles.title}>Receiver screens</Text>
      {galleryEntries.map(({ id, title }) => (
        <a key={id} href={`?gallery=${id}`} data-gallery-entry={id}>
          <Text style={textStyles.body}>{title}</Text>
        </a>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  entry: { flex: 1 },
  list: { backgroundColor: tvColors.background },
  listContent: { padding: spacing.xxl, gap: spacing.xs },
})
