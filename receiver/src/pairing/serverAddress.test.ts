import { parseServerAddress } from './serverAddress'

test.each([
  ['present.example.edu', 'https://present.example.edu'],
  [' Present.Example.EDU/dashboard/displays?page=2 ', 'https://present.example.edu'],
  ['present.example.edu:8443', 'https://present.example.edu:8443'],
  ['https://192.0.2.10/', 'https://192.0.2.10'],
])('"%s" is the server %s', (address, serverUrl) => {
  expect(parseServerAddress(address, false)).toEqual({ serverUrl })
})

test.each(['', 'two words', 'ftp://example.edu', 'user@example.edu', 'https://', 'example.edu:x'])(
  '"%s" is refused',
  (address) => {
    expect(parseServerAddress(address, true)).toEqual({ problem: expect.stringContaining('like') })
  },
)

test('a release build refuses HTTP', () => {
  expect(parseServerAddress('http://present.example.edu', false)).toEqual({
    problem: expect.stringContaining('https://'),
  })
})

test('a development build accepts HTTP', () => {
  expect(parseServerAddress('http://192.0.2.10:4000', true)).toEqual({
    serverUrl: 'http://192.0.2.10:4000',
  })
})
