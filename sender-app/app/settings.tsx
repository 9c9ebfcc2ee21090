export { SettingsRoute as default } from '../src/settings/SettingsRoute'
