import { ApiError, UNEXPECTED_RESPONSE_CODE } from '@hallbeam/api-client'
import type { NetworkDetails } from '../platform/networkMonitor'
import { UnexpectedReplyError } from '../sync/deviceApi'
import { getErrorMessage } from '../telemetry/redaction'

export type FailureCause =
  'no_network' | 'dns' | 'certificate' | 'clock' | 'interception' | 'server' | 'unknown'

// Expo's fetch passes on the class name and message of OkHttp's exception.
const DNS_PATTERN = /UnknownHostException|Unable to resolve host/
const CERTIFICATE_PATTERN = /SSL\w*Exception|CertPath|certificate/i
/** Conscrypt's wording for a chain that is outside its validity period by the device's clock. */
const VALIDITY_PATTERN = /Chain validation failed|Unacceptable certificate|not valid until|expired/i
const EARLIEST_PLAUSIBLE_YEAR = 2026
const LATEST_PLAUSIBLE_YEAR = 2036

export function identifyFailureCause(
  error: unknown,
  networkType: NetworkDetails['type'],
  deviceTimeMs: number,
): FailureCause {
  if (error instanceof ApiError) {
    const isFromProxy = error.code === UNEXPECTED_RESPONSE_CODE
    const isGatewayFailure = error.status >= 500 && error.status <= 504
    return isFromProxy && !isGatewayFailure ? 'interception' : 'server'
  }
  if (error instanceof UnexpectedReplyError || error instanceof SyntaxError) return 'interception'
  if (networkType === 'none') return 'no_network'

  const message = getErrorMessage(error)
  if (DNS_PATTERN.test(message)) return 'dns'
  if (!CERTIFICATE_PATTERN.test(message)) return 'unknown'
  const year = new Date(deviceTimeMs).getUTCFullYear()
  const isYearPlausible = year >= EARLIEST_PLAUSIBLE_YEAR && year <= LATEST_PLAUSIBLE_YEAR
  return !isYearPlausible || VALIDITY_PATTERN.test(message) ? 'clock' : 'certificate'
}
