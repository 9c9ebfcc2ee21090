import { expect, it } from 'vitest'
import { convertToPlainText, truncateAtWord } from './plainText.js'

it.each([
  ['line breaks', 'Go inside<br />Stay there', 'Go inside\nStay there'],
  [
    'paragraphs and lists',
    '<p>Do this:</p><ul><li>Lock up</li><li>Wait</li></ul>',
    'Do this:\n\n• Lock up\n• Wait',
  ],
  ['links', 'Call <a href="tel:112">112</a>', 'Call 112'],
  ['scripts and images', '<script>run()</script><img src="x">Stay', 'Stay'],
  ['entities', 'Wind&nbsp;&amp; rain <5 mm', 'Wind & rain <5 mm'],
  ['inline tags beside plain line breaks', '<b>Now:</b>\n1. Lock up', 'Now:\n1. Lock up'],
  [
    'tables',
    '<table><tr><td>Wind</td><td>High</td></tr><tr><td>Rain</td></tr></table>',
    'Wind High\nRain',
  ],
])('converts HTML %s', (_markup, html, expected) => {
  expect(convertToPlainText(html)).toBe(expected)
})

it.each([
  'Leave <Building A> now',
  'Leave <B Wing> now',
  'Visibility <1 mile, wind >40 mph',
  '1. Lock the door\n2. Stay quiet',
])('keeps the plain text %j', (text) => {
  expect(convertToPlainText(text)).toBe(text)
})

it('joins hard-wrapped lines but keeps paragraphs and list items apart', () => {
  const text =
    '  A storm was located near the county line and is moving\n  East at 30 mph.\n\n\n* Hail\n* Wind'
  expect(convertToPlainText(text)).toBe(
    'A storm was located near the county line and is moving East at 30 mph.\n\n* Hail\n* Wind',
  )
})

it('truncates at a word', () => {
  expect(truncateAtWord('Move to higher ground, now', 24)).toBe('Move to higher ground…')
})

it('truncates text without spaces between whole characters', () => {
  expect(truncateAtWord('🌊'.repeat(10), 6)).toBe('🌊🌊…')
})
