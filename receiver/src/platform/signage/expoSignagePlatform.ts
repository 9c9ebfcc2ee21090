import { ExpoImageView } from './ExpoImageView'
import { createExpoMediaStorage } from './expoMediaStorage'
import { ExpoVideoView } from './ExpoVideoView'
import { NativeWebsiteView } from './NativeWebsiteView'
import type { SignagePlatform } from './signagePlatform'

export function createExpoSignagePlatform(): SignagePlatform {
  return {
    mediaStorage: createExpoMediaStorage(),
    views: { ImageView: ExpoImageView, VideoView: ExpoVideoView, WebsiteView: NativeWebsiteView },
  }
}
