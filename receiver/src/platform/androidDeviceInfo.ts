import Constants from 'expo-constants'
import * as Device from 'expo-device'
import type { DeviceInfo } from './deviceInfo'

const FALLBACK_MODEL = 'Android display'

export function readAndroidDeviceInfo(): DeviceInfo {
  return {
    model: Device.modelName?.trim() || FALLBACK_MODEL,
    appVersion: Constants.expoConfig?.version ?? '0.0.0',
    defaultServerAddress: process.env.EXPO_PUBLIC_SERVER_URL || null,
    isHttpAllowed: __DEV__,
  }
}
