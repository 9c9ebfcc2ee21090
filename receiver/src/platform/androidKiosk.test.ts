import { readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { AppRegistry, PermissionsAndroid } from 'react-native'
import { HEALTHY_DEVICE } from '../../test/fakeDevice'

const KOTLIN_DIRECTORY = resolve(
  __dirname,
  '../../modules/kiosk/android/src/main/java/com/hallbeam/kiosk',
)

function findInKotlin(fileName: string, pattern: RegExp): string[] {
  const source = readFileSync(resolve(KOTLIN_DIRECTORY, fileName), 'utf8')
  return [...source.matchAll(pattern)].map((match) => match[1] ?? '')
}

// The mock has exactly the functions that the Kotlin declares, so a renamed one fails here.
const nativeFunctionNames = findInKotlin('KioskModule.kt', /Function(?:<.*>)?\("(\w+)"\)/g)
const mockNativeModule: Record<string, jest.Mock> = Object.fromEntries(
  [...nativeFunctionNames, 'addListener'].map((name) => [name, jest.fn()]),
)
const mockRequireNativeModule = jest.fn((_name: string) => mockNativeModule)
jest.mock('expo', () => ({ requireNativeModule: mockRequireNativeModule }))

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask')
const { androidKiosk, androidRemoteControl, getElapsedRealtimeMs } =
  jest.requireActual<typeof import('./androidKiosk')>('./androidKiosk')

test('the module and the headless task have the names that the Kotlin uses', () => {
  const [moduleName] = findInKotlin('KioskModule.kt', /\bName\("(\w+)"\)/g)
  const [taskName] = findInKotlin('KioskService.kt', /HEADLESS_TASK_NAME = "(\w+)"/g)

  expect(mockRequireNativeModule).toHaveBeenCalledWith(moduleName)
  expect(registerHeadlessTask).toHaveBeenCalledWith(taskName, expect.any(Function))
})

test.each(nativeFunctionNames)('the native function %s is reached through an adapter', (name) => {
  const adapters: Record<string, () => unknown> = { ...androidKiosk, getElapsedRealtimeMs }
  mockNativeModule[name]?.mockReturnValueOnce('native result')

  expect(adapters[name]?.()).toBe('native result')
})

test('the Kotlin reports exactly the fields of DeviceHealth', () => {
  expect(findInKotlin('DeviceHealth.kt', /"(\w+)" to /g)).toEqual(Object.keys(HEALTHY_DEVICE))
})

test('remote keys are passed on until the listener unsubscribes', () => {
  const [eventName] = findInKotlin('KioskModule.kt', /REMOTE_KEY_EVENT = "(\w+)"/g)
  const subscription = { remove: jest.fn() }
  const listener = jest.fn()
  mockNativeModule.addListener?.mockImplementation((name, nativeListener) => {
    if (name === eventName) nativeListener({ key: 'longBack' })
    return subscription
  })

  androidRemoteControl.onKey(listener)()

  expect(listener).toHaveBeenCalledWith('longBack')
  expect(subscription.remove).toHaveBeenCalledTimes(1)
})

test.each([
  [true, 0],
  [false, 1],
])('with notifications enabled %s, permission is requested %d times', async (isEnabled, count) => {
  const request = jest.spyOn(PermissionsAndroid, 'request').mockClear().mockResolvedValue('granted')
  mockNativeModule.getHealth?.mockResolvedValue({ areNotificationsEnabled: isEnabled })

  await androidKiosk.requestPermissions()

  expect(request).toHaveBeenCalledTimes(count)
})
