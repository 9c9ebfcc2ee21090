import * as SecureStore from 'expo-secure-store'
import type { KeyValueStore } from './keyValueStore'

/** Encrypted with a key in the Android Keystore. Keys may hold only letters, digits and `._-`. */
export const androidSecureStore: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
}
