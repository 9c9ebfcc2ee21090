import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import { cameraQrScanner } from './src/platform/cameraQrScanner'
import { createNativeSenderDevice } from './src/platform/nativeSenderDevice'
import { nativeSystem } from './src/platform/nativeSystem'
import { createZeroconfDiscovery } from './src/platform/zeroconfDiscovery'
import { createRoot } from './src/root/createRoot'

registerRootComponent(
  createRoot({
    senderDevice: createNativeSenderDevice(),
    discovery: createZeroconfDiscovery(),
    qrScanner: cameraQrScanner,
    system: nativeSystem,
    storage: AsyncStorage,
    appVersion: Constants.expoConfig?.version ?? '',
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
    allowsHttpServer: __DEV__,
  }),
)
