export { FindRoute as default } from '../src/discovery/FindRoute'
