import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createAppLink, parseDisplayLink, parseServerUrl } from './displayLink'

const LINK = { serverUrl: 'https://present.example.edu', connectionName: 'Salle d’été & 2+' }

test("a display's QR code gives its server and name", () => {
  const text = `${LINK.serverUrl}/?display=${encodeURIComponent(LINK.connectionName)}`

  expect(parseDisplayLink(text)).toEqual(LINK)
})

test('an app link reads back as it was written', () => {
  expect(parseDisplayLink(createAppLink(LINK))).toEqual(LINK)
})

test.each([
  'WIFI:S:Guest;;',
  'https://present.example.edu/',
  'https://present.example.edu/?display=---',
  `https://present.example.edu/?display=${'a'.repeat(81)}`,
  'mailto:help@example.edu?display=Room',
  'ftp://present.example.edu/?display=Room',
  'hallbeam://connect?display=Room',
])('%s is not a display link', (text) => {
  expect(parseDisplayLink(text)).toBeNull()
})

test('any scanned text gives a web origin or nothing', () => {
  const property = fc.property(fc.oneof(fc.string(), fc.webUrl()), (text) => {
    const link = parseDisplayLink(`${text}?display=Room`)
    return link === null || /^https?:\/\/[^/@]+$/.test(link.serverUrl)
  })

  fc.assert(property, { seed: 1, numRuns: 500 })
})

test.each([
  [' Present.Example.edu/path ', 'https://present.example.edu'],
  ['http://localhost:4000/', 'http://localhost:4000'],
  ['present.example.edu@example.org', null],
  ['two words', null],
  ['', null],
])('the server address "%s" is %s', (text, expectedUrl) => {
  expect(parseServerUrl(text)).toBe(expectedUrl)
})
