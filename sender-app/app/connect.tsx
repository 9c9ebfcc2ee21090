export { ConnectRoute as default } from '../src/session/ConnectRoute'
