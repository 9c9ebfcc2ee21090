// Piscina calls a worker module's default export.
export { parseCapDocument as default } from './parseCapDocument.js'
