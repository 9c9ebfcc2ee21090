export { DiagnosticsScreen as default } from '../src/diagnostics/DiagnosticsScreen'
