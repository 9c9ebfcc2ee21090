import { expect, test } from 'vitest'
import { canOpenPath, getHomePath } from './navigation'

test.each([
  ['operator', '/organizations'],
  ['administrator', '/displays'],
  ['editor', '/playlists'],
  ['alert_sender', '/alerts'],
] as const)('the home page of the role %s is %s', (role, expected) => {
  expect(getHomePath(role)).toBe(expected)
})

test("a section's roles apply to its nested paths", () => {
  expect(canOpenPath('editor', '/settings/people')).toBe(false)
  expect(canOpenPath('administrator', '/settings/people')).toBe(true)
})

test('a path outside every section is open to any role', () => {
  expect(canOpenPath('alert_sender', '/account')).toBe(true)
})
