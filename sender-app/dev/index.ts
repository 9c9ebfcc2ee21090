import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { createRoot } from '../src/root/createRoot'
import { Gallery } from './Gallery'
import { createPreviewServices } from './previewServices'

const query = new URLSearchParams(location.search)
const galleryEntryId = query.get('gallery')

registerRootComponent(
  galleryEntryId === null
    ? createRoot(createPreviewServices(query))
    : () => createElement(Gallery, { entryId: galleryEntryId }),
)
