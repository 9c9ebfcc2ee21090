import { ApiError } from '@hallbeam/api-client'
import { TEST_START_TIME_MS } from '../../test/fakeClock'
import { identifyFailureCause } from './failureCause'

const UNTRUSTED_CERTIFICATE_ERROR = new Error(
  'fetch failed: javax.net.ssl.SSLHandshakeException: java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
)

test.each([
  [
    'dns',
    new Error('fetch failed: java.net.UnknownHostException: Unable to resolve host "a.example"'),
  ],
  ['certificate', UNTRUSTED_CERTIFICATE_ERROR],
  ['certificate', new Error('javax.net.ssl.SSLPeerUnverifiedException: Hostname a not verified')],
  [
    'clock',
    new Error('fetch failed: javax.net.ssl.SSLHandshakeException: Chain validation failed'),
  ],
  ['interception', new ApiError(403, '<html>Blocked by the web filter</html>')],
  ['interception', new ApiError(511, '')],
  ['server', new ApiError(502, 'Bad Gateway')],
  ['server', new ApiError(429, { error: { code: 'rate_limited', message: 'Too many requests.' } })],
  ['unknown', new Error('No reply within 15000 ms')],
])('the cause is %s for %s', (cause, error) => {
  expect(identifyFailureCause(error, 'wifi', TEST_START_TIME_MS)).toBe(cause)
})

test('a DNS failure with no network is put down to the network', () => {
  const error = new Error('Unable to resolve host')

  expect(identifyFailureCause(error, 'none', TEST_START_TIME_MS)).toBe('no_network')
})

test.each([0, Date.UTC(2040, 0)])(
  'a certificate failure at %d is put down to the clock',
  (timeMs) => {
    expect(identifyFailureCause(UNTRUSTED_CERTIFICATE_ERROR, 'wifi', timeMs)).toBe('clock')
  },
)
