export { ScanRoute as default } from '../src/discovery/ScanRoute'
