export { StartupScreen as default } from '../src/startup/StartupScreen'
