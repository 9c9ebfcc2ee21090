import { compile } from 'html-to-text'

const MAX_INPUT_LENGTH = 200_000
const MAX_HTML_DEPTH = 200
const MIN_WRAPPED_LINE_LENGTH = 45
const ELLIPSIS = '…'
// Only known tag names count as HTML, so that text such as "<Building A>" survives.
const HTML_TAG =
  /<\/?(?:a|b|i|u|p|br|hr|em|strong|span|font|div|ul|ol|li|h[1-6]|table|tr|td|img|html|body|script|style)(?:\s*\/?>|\s+[\w-]+\s*=)/i
const HTML_LINE_BREAK = /<(?:br|p|div|li|tr|h[1-6])\b/i
const HTML_ENTITY = /&(?:[a-z]{2,8}|#\d{1,7}|#x[\da-f]{1,6});/i
const LIST_MARKER = /^(?:[-*•–]|\d+[.)])\s/
const CLAUSE_END = /[.:!?。]$/

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_HTML_DEPTH },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    ...['td', 'th'].map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { suffix: ' ' },
    })),
    ...['img', 'hr', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
    ...[1, 2, 3, 4, 5, 6].map((level) => ({
      selector: `h${level}`,
      options: { uppercase: false },
    })),
  ],
})

/** Removes HTML, indentation and hard line wrapping. Paragraphs and list items keep their breaks. */
export function convertToPlainText(text: string): string {
  const lines = stripHtml(text.slice(0, MAX_INPUT_LENGTH))
    .split(/\r\n|[\r\n]/)
    .map(collapseWhitespace)
  const isMarkedUp = HTML_LINE_BREAK.test(text)
  return lines
    .map((line, index) => line + (!isMarkedUp && isWrapped(line, lines[index + 1]) ? ' ' : '\n'))
    .join('')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
}

export function convertToSingleLine(text: string): string {
  return collapseWhitespace(convertToPlainText(text))
}

/** Shortens `text` to `maxLength` UTF-16 units, ellipsis included, at a space where there is one. */
export function truncateAtWord(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text
  const cutIndex = maxLength - ELLIPSIS.length
  const spaceIndex = text.lastIndexOf(' ', cutIndex)
  const prefix = text.slice(0, spaceIndex > maxLength / 2 ? spaceIndex : cutIndex)
  return prefix.replace(/[\uD800-\uDBFF,;:]$/, '') + ELLIPSIS
}

function stripHtml(text: string): string {
  const hasTags = HTML_TAG.test(text)
  if (!hasTags && !HTML_ENTITY.test(text)) return text
  const html = hasTags ? text : text.replaceAll('<', '&lt;')
  return convertHtml(HTML_LINE_BREAK.test(html) ? html : html.replaceAll('\n', '<br>'))
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim()
}

function isWrapped(line: string, nextLine: string | undefined): boolean {
  if (!line || !nextLine || LIST_MARKER.test(nextLine) || CLAUSE_END.test(line)) return false
  return line.length >= MIN_WRAPPED_LINE_LENGTH || /^\p{Ll}/u.test(nextLine)
}
