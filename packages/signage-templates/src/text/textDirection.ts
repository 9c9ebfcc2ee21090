import type { TextStyle } from 'react-native'

/** Hebrew to Arabic Extended-A, and the presentation forms of both. */
const RIGHT_TO_LEFT_RANGES = '\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc'
const LEFT_TO_RIGHT_RANGES = 'A-Za-z\\u00c0-\\u058f\\u0904-\\u1fff\\u3040-\\ud7ff'
const RIGHT_TO_LEFT_START = new RegExp(`^[^${LEFT_TO_RIGHT_RANGES}]*[${RIGHT_TO_LEFT_RANGES}]`)

/** Whether the first letter of `text` is written from right to left. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_START.test(text)
}

/** Android aligns text by the layout's direction, not the script's, so this sets it explicitly. */
export function getDirectionStyle(text: string): TextStyle {
  return isRightToLeft(text)
    ? { textAlign: 'right', writingDirection: 'rtl' }
    : { textAlign: 'left', writingDirection: 'ltr' }
}
