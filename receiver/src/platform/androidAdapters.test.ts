import NetInfo from '@react-native-community/netinfo'
import { getNetworkStateAsync } from 'expo-network'
import * as SecureStore from 'expo-secure-store'
import { readAndroidDeviceInfo } from './androidDeviceInfo'
import { createAndroidNetworkMonitor } from './androidNetworkMonitor'
import { androidSecureStore } from './androidSecureStore'

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }))
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: jest.fn(),
}))
jest.mock('expo-secure-store')
jest.mock('expo-device', () => ({ modelName: 'Google TV Streamer' }))
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.4.2' } }))

describe('the network monitor', () => {
  test.each([
    [
      { type: 'WIFI', isConnected: true },
      { ssid: 'Staff', ipAddress: '192.0.2.41' },
      { type: 'wifi', wifiName: 'Staff', ipAddress: '192.0.2.41' },
    ],
    [
      { type: 'WIFI', isConnected: true },
      { ipAddress: '0.0.0.0' },
      { type: 'wifi', wifiName: null, ipAddress: null },
    ],
    [
      { type: 'ETHERNET', isConnected: true },
      { ipAddress: '192.0.2.42' },
      { type: 'ethernet', wifiName: null, ipAddress: '192.0.2.42' },
    ],
    [{ type: 'VPN', isConnected: true }, {}, { type: 'other', wifiName: null, ipAddress: null }],
    [{ type: 'NONE', isConnected: false }, null, { type: 'none', wifiName: null, ipAddress: null }],
  ])('maps %j with details %j', async (state, details, expected) => {
    ;(getNetworkStateAsync as jest.Mock).mockResolvedValue(state)
    ;(NetInfo.refresh as jest.Mock).mockResolvedValue({ details })

    expect(await createAndroidNetworkMonitor().getDetails()).toEqual(expected)
  })

  test("turns off NetInfo's probe of a third party", () => {
    createAndroidNetworkMonitor()

    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false)
  })
})

test('the secure store passes each call to the Keystore', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue('stored')

  await androidSecureStore.setItem('pairing', 'value')
  await androidSecureStore.removeItem('adminPin')

  expect(await androidSecureStore.getItem('pairing')).toBe('stored')
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('pairing', 'value')
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('adminPin')
})

describe('the device info', () => {
  afterEach(() => jest.restoreAllMocks())

  test('names the model and the version', () => {
    expect(readAndroidDeviceInfo()).toMatchObject({
      model: 'Google TV Streamer',
      appVersion: '1.4.2',
    })
  })

  test('forbids HTTP in a release build', () => {
    jest.replaceProperty(globalThis as unknown as { __DEV__: boolean }, '__DEV__', false)

    expect(readAndroidDeviceInfo().isHttpAllowed).toBe(false)
  })
})
