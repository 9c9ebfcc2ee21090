export { RootLayout as default } from '../src/root/RootLayout'

/** Puts the list of displays under a screen that a link has opened. */
export const unstable_settings = { anchor: 'index' }
