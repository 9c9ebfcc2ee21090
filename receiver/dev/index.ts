import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { Gallery } from './gallery/Gallery'
import { createKeyboardRemoteControl } from './keyboardRemoteControl'
import { readPreviewSettings } from './previewSettings'

const { galleryEntryId } = readPreviewSettings()
createKeyboardRemoteControl()
registerRootComponent(() => createElement(Gallery, { entryId: galleryEntryId ?? '' }))
