import { stringify } from 'csv-stringify/sync'
import type { Response } from 'express'

export type CsvRow = (string | number | null)[]

/** Prefixes text that a spreadsheet would evaluate as a formula with an apostrophe. */
export function formatCsv(rows: CsvRow[]): string {
  return stringify(rows, {
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  })
}

/** Sends the download headers and the byte order mark, which makes Excel read UTF-8. */
export function startCsvResponse(response: Response, fileName: string): void {
  response.attachment(fileName).type('text/csv').write('\ufeff')
}
