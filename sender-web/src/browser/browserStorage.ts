import type { StateStorage } from 'zustand/middleware'

/** Reads `localStorage` only on use, because the getter throws where site data is blocked. */
export const browserStorage: StateStorage = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
}
