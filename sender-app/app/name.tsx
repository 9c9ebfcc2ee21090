export { NameRoute as default } from '../src/discovery/NameRoute'
