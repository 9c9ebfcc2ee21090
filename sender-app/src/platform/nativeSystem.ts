import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { Linking } from 'react-native'
import { isNotificationBlocked } from './notificationPermission'
import type { System } from './services'

const KEEP_AWAKE_TAG = 'presenting'

export const nativeSystem: System = {
  openSettings: () => void Linking.openSettings(),
  vibrate: () => void notificationAsync(NotificationFeedbackType.Warning),
  isSharingNotificationBlocked: isNotificationBlocked,
  setKeepAwake(isEnabled) {
    const setFlag = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake
    // Android rejects both calls once the activity is gone, and its window flag with it.
    setFlag(KEEP_AWAKE_TAG).catch(() => undefined)
  },
}
