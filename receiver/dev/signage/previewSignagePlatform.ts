import { ExpoImageView } from '../../src/platform/signage/ExpoImageView'
import { ExpoVideoView } from '../../src/platform/signage/ExpoVideoView'
import type { SignagePlatform } from '../../src/platform/signage/signagePlatform'
import { createBrowserMediaStorage } from './browserMediaStorage'
import { FramedWebsiteView } from './FramedWebsiteView'

/** expo-image and expo-video run in a browser, so only the disk and the web view are replaced. */
export function createPreviewSignagePlatform(): SignagePlatform {
  return {
    mediaStorage: createBrowserMediaStorage(),
    views: { ImageView: ExpoImageView, VideoView: ExpoVideoView, WebsiteView: FramedWebsiteView },
  }
}
