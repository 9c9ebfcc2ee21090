import { setImmediate as yieldToEventLoop } from 'node:timers/promises'
import { stringify } from 'csv-stringify/sync'
import type { Response } from 'express'

const CHUNK_ROW_COUNT = 200
/** Makes Excel read UTF-8. */
const BYTE_ORDER_MARK = '\ufeff'

export type CsvRow = (string | number | null)[]

interface CsvExport<Item> {
  fileName: string
  header: string[]
  items: Item[]
  createRows: (chunk: Item[]) => CsvRow[]
}

/** Yields to the event loop after each chunk, so that an export delays no alert or heartbeat. */
export async function sendCsv<Item>(
  response: Response,
  { fileName, header, items, createRows }: CsvExport<Item>,
): Promise<void> {
  response.attachment(fileName).type('text/csv')
  response.write(BYTE_ORDER_MARK + formatCsv([header]))
  for (let offset = 0; offset < items.length && !response.destroyed; offset += CHUNK_ROW_COUNT) {
    response.write(formatCsv(createRows(items.slice(offset, offset + CHUNK_ROW_COUNT))))
    await yieldToEventLoop()
  }
  response.end()
}

/** Prefixes text that a spreadsheet would evaluate as a formula with an apostrophe. */
function formatCsv(rows: CsvRow[]): string {
  return stringify(rows, {
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  })
}
