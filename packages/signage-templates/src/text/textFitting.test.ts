import { expect, test } from 'vitest'
import { isRightToLeft } from './textDirection'
import { findTextScale, getDisplayedText, getFontSize, type TextBlock } from './textFitting'

function createBlock(text: string): TextBlock {
  return { text, role: 'body', sizeRange: [20, 60] }
}

function getFittedSize(text: string): number {
  const block = createBlock(text)
  return getFontSize(block, findTextScale([{ blocks: [block], width: 400, height: 200 }]), 400)
}

test('short text gets the largest size', () => {
  expect(getFittedSize('Lunch')).toBe(60)
})

test('a long word shrinks until it fits on one line', () => {
  expect(getFittedSize('Superintendencies')).toBeLessThan(50)
})

test('Chinese needs a smaller size than as many Latin characters', () => {
  expect(getFittedSize('欢迎'.repeat(50))).toBeLessThan(getFittedSize('open house'.repeat(10)))
})

test('text that cannot fit its size range goes below it, down to 12 dp', () => {
  expect(getFittedSize('word '.repeat(2000))).toBe(12)
})

test('only a body keeps line breaks, and no more than six', () => {
  expect(getDisplayedText(createBlock('a\n\n'.repeat(9)))).toBe('a\na\na\na\na\na\na a a')
  expect(getDisplayedText({ ...createBlock('a\nb'), role: 'headline' })).toBe('a b')
})

test.each([
  ['שלום', true],
  ['12: مرحبا', true],
  ['Room مرحبا', false],
  ['欢迎', false],
  ['', false],
])('the first letter of "%s" decides that right to left is %s', (text, expectedResult) => {
  expect(isRightToLeft(text)).toBe(expectedResult)
})
