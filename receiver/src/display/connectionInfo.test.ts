import { createSyncResponse } from '../../test/syncResponse'
import { createConnectionInfo } from './connectionInfo'

test('the QR code holds the address and the connection name, and no mirroring code', () => {
  const response = createSyncResponse({ display: { connectionName: 'R&D #2 é' } })

  const { presenterUrl } = createConnectionInfo(response, '4827', null)

  expect(presenterUrl).toBe('https://present.example.edu/?display=R%26D%20%232%20%C3%A9')
})

test('no code is shown where mirroring is disabled', () => {
  const response = createSyncResponse({ display: { mirroringMode: 'disabled' } })

  expect(createConnectionInfo(response, '4827', null).code).toBeNull()
})

test.each([
  ['Guests', 'Guests'],
  [null, 'Devices'],
])('with %s typed in the dashboard, the Wi-Fi name is %s', (wifiName, expected) => {
  const response = createSyncResponse({ display: { wifiName } })

  expect(createConnectionInfo(response, '4827', 'Devices').wifiName).toBe(expected)
})
