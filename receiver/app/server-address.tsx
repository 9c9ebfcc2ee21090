export { ServerAddressScreen as default } from '../src/pairing/ServerAddressScreen'
