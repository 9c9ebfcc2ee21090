import { expect, test } from 'vitest'
import { toDisplayUpdate } from './displaySettings'

test('an emptied Wi-Fi name or time zone is sent as null', () => {
  expect(toDisplayUpdate({ wifiName: ' ', timeZone: '' }, false)).toEqual({
    wifiName: null,
    timeZone: null,
  })
})

test("turning the separate PIN off selects the organization's, whatever was typed", () => {
  expect(toDisplayUpdate({ hasOwnPin: false, adminPin: '135790' }, false)).toEqual({
    adminPin: null,
  })
})

test('a PIN is sent only while the separate PIN is on', () => {
  expect(toDisplayUpdate({ adminPin: '135790' }, true)).toEqual({ adminPin: '135790' })
  expect(toDisplayUpdate({ adminPin: '135790' }, false)).toEqual({})
})
