import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { createRoot } from '../src/root/createRoot'
import { createGallery } from './gallery/Gallery'
import { createKeyboardRemoteControl } from './keyboardRemoteControl'
import { createPreviewServices } from './previewServices'
import { readPreviewSettings } from './previewSettings'

const settings = readPreviewSettings()

registerRootComponent(
  settings.galleryEntryId === null
    ? createRoot(createPreviewServices(settings))
    : createGallery(settings.galleryEntryId, createKeyboardRemoteControl()),
)
