export { DisplayScreen as default } from '../src/display/DisplayScreen'
