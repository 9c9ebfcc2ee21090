import { DeviceEventEmitter, NativeModules } from 'react-native'

const SERVICE = {
  name: 'instance',
  port: 47204,
  addresses: ['2001:db8::1', '192.0.2.10'],
  txt: { name: 'Gym', server: 'https://present.example.edu' },
}

// The library reads its native module on import; its own JavaScript runs in these tests.
const nativeModule = { scan: jest.fn(), stop: jest.fn(), checkLocalNetworkAccess: jest.fn() }
NativeModules.RNZeroconf = nativeModule
const { createZeroconfDiscovery } = jest.requireActual('./zeroconfDiscovery')

function startScan() {
  const listener = { onChange: jest.fn(), onError: jest.fn() }
  return { ...listener, stopScan: createZeroconfDiscovery().startScan(listener) }
}

test('a display is listed from its resolution until its removal', () => {
  const { onChange } = startScan()
  expect(nativeModule.scan.mock.lastCall.slice(1, 3)).toEqual(['hallbeam', 'tcp'])

  DeviceEventEmitter.emit('RNZeroconfFound', { name: SERVICE.name })
  expect(onChange).toHaveBeenLastCalledWith([])
  DeviceEventEmitter.emit('RNZeroconfResolved', SERVICE)
  expect(onChange).toHaveBeenLastCalledWith([
    { connectionName: 'Gym', server: SERVICE.txt.server, lanUrl: 'http://192.0.2.10:47204' },
  ])
  DeviceEventEmitter.emit('RNZeroconfRemove', { name: SERVICE.name })

  expect(onChange).toHaveBeenLastCalledWith([])
})

test("one instance's error is not the scan's", () => {
  const { onError } = startScan()

  DeviceEventEmitter.emit('RNZeroconfError', { message: 'Timeout', serviceName: SERVICE.name })
  expect(onError).not.toHaveBeenCalled()
  DeviceEventEmitter.emit('RNZeroconfError', { message: 'No network' })

  expect(onError).toHaveBeenCalledTimes(1)
})

test('a stopped scan reports nothing more', () => {
  const { onChange, stopScan } = startScan()
  onChange.mockClear()

  stopScan()
  DeviceEventEmitter.emit('RNZeroconfResolved', SERVICE)

  expect(nativeModule.stop).toHaveBeenCalled()
  expect(onChange).not.toHaveBeenCalled()
})

test.each([
  ['granted', true],
  ['unknown', true],
  ['denied', false],
])('local network access that is %s gives %s', async (status, expectedAccess) => {
  nativeModule.checkLocalNetworkAccess.mockResolvedValue(status)

  expect(await createZeroconfDiscovery().checkAccess({ canPrompt: false })).toBe(expectedAccess)
})
