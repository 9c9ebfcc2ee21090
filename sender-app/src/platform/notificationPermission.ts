import { PermissionsAndroid, Platform } from 'react-native'

const PERMISSION = 'android.permission.POST_NOTIFICATIONS'
const FIRST_API_LEVEL_WITH_PERMISSION = 33

function isPermissionRequired(): boolean {
  return Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_PERMISSION
}

/** A denial only hides the notification; the foreground service still runs. */
export async function requestNotificationPermission(): Promise<void> {
  if (isPermissionRequired()) await PermissionsAndroid.request(PERMISSION)
}

export async function isNotificationBlocked(): Promise<boolean> {
  return isPermissionRequired() && !(await PermissionsAndroid.check(PERMISSION))
}
