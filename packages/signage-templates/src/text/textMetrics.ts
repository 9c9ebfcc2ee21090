// Text is fitted from estimated widths, not from a layout pass, so the first frame is final and the
// dashboard's preview picks the same sizes as the TV.

/** Advance widths in em, rounded up from the bundled Inter and Fraunces. The first match wins. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ ijlI.,:;'’!|]/, 0.29],
  [/[tfr1()/-]/, 0.41],
  [/[mwM%&жмфшщыю]/, 0.9],
  [/[W@—ЖМФШЩЫЮ]/, 1.03],
  [/[a-z\u00df-\u024f]/, 0.585],
  [/[0-9EFJLSZ]/, 0.64],
  [/[A-Z\u00c0-\u00de\u0391-\u03a9\u0400-\u042f]/, 0.75],
  [/[\u0300-\u036f]/, 0],
  [/[\u0600-\u06ff]/, 0.55],
  [/[\u2e80-\ud7ff\uf900-\uffef]/, 1],
  [/[\u2600-\u27bf\ud800-\udbff]/, 1.25],
]
const DEFAULT_CHARACTER_WIDTH = 0.66
/** A word with its trailing space, or one character of a script that is written without spaces. */
const SEGMENT_PATTERN =
  /[\u0e00-\u109f\u2e80-\u9fff\uff00-\uffef]|[^ \u0e00-\u109f\u2e80-\u9fff\uff00-\uffef]+ ?| /g

/** The widths, in em, of the runs that a line cannot break inside, for each paragraph. */
export type SegmentWidths = number[][]

function getCharacterWidth(character: string): number {
  const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))
  return match?.[1] ?? DEFAULT_CHARACTER_WIDTH
}

export function estimateSegmentWidths(text: string, letterSpacingEm: number): SegmentWidths {
  return text
    .split('\n')
    .map((paragraph) =>
      (paragraph.match(SEGMENT_PATTERN) ?? []).map((segment) =>
        Array.from(segment).reduce(
          (width, character) => width + getCharacterWidth(character) + letterSpacingEm,
          0,
        ),
      ),
    )
}

/** Counts the lines of greedy wrapping. A segment wider than the line breaks anywhere. */
export function countLines(paragraphs: SegmentWidths, lineWidthEm: number): number {
  let lineCount = 0
  for (const segmentWidths of paragraphs) {
    let usedWidth = 0
    lineCount += 1
    for (const segmentWidth of segmentWidths) {
      if (usedWidth > 0 && usedWidth + segmentWidth > lineWidthEm) {
        lineCount += 1
        usedWidth = 0
      }
      usedWidth += segmentWidth
      // A broken line leaves up to one character of its width unused.
      for (; usedWidth > lineWidthEm; lineCount += 1) usedWidth -= Math.max(1, lineWidthEm - 1)
    }
  }
  return lineCount
}
