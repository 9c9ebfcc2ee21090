import { createElement, type ReactElement } from 'react'
import { View } from 'react-native'
import type { LoadingViewProps, SignagePlatform } from '../../src/platform/signage/signagePlatform'
import { createFakeMediaStorage, type FakeMediaStorage } from './fakeMediaStorage'

export interface FakeSignagePlatform extends SignagePlatform {
  mediaStorage: FakeMediaStorage
}

/** Keeps its props, so that a test can fire `ready`, `error`, `progress` and `end` on it. */
function createFakeView(testID: string): (props: LoadingViewProps) => ReactElement {
  return (props) => createElement(View, { ...props, testID })
}

export function createFakeSignagePlatform(): FakeSignagePlatform {
  return {
    mediaStorage: createFakeMediaStorage(),
    views: {
      ImageView: createFakeView('image-view'),
      VideoView: createFakeView('video-view'),
      WebsiteView: createFakeView('website-view'),
    },
  }
}
