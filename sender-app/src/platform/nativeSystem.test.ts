import { notificationAsync } from 'expo-haptics'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { Linking, PermissionsAndroid, Platform } from 'react-native'
import { nativeSystem } from './nativeSystem'
import { requestNotificationPermission } from './notificationPermission'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}))
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}))

test('the screen is kept awake and released under one tag', () => {
  nativeSystem.setKeepAwake(true)
  nativeSystem.setKeepAwake(false)

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('presenting')
  expect(deactivateKeepAwake).toHaveBeenCalledWith('presenting')
})

test("vibration and the app's settings page are the system's own", () => {
  nativeSystem.vibrate()
  nativeSystem.openSettings()

  expect(notificationAsync).toHaveBeenCalledWith('warning')
  expect(Linking.openSettings).toHaveBeenCalled()
})

test.each([32, 33])(
  'the notification permission matters from Android API level 33 (%i)',
  async (apiLevel) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel)
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false)
    const requestPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied')
    const isRequired = Platform.OS === 'android' && apiLevel === 33

    await requestNotificationPermission()

    expect(requestPermission).toHaveBeenCalledTimes(isRequired ? 1 : 0)
    expect(await nativeSystem.isSharingNotificationBlocked()).toBe(isRequired)
  },
)
