import type { Database } from './database.js'

export type ColumnValues = Record<string, string | number | boolean | null | undefined>

/** Sets the columns whose value is defined. `table` and the keys of `values` must be literals. */
export function updateRows(
  database: Database,
  table: string,
  ids: readonly string[],
  values: ColumnValues,
): void {
  const entries = Object.entries(values).filter(([, value]) => value !== undefined)
  if (entries.length === 0) return
  const assignments = entries.map(([column]) => `${column} = ?`).join(', ')
  database
    .prepare(`UPDATE ${table} SET ${assignments} WHERE id IN (SELECT value FROM json_each(?))`)
    .run(
      ...entries.map(([, value]) => (typeof value === 'boolean' ? Number(value) : value)),
      JSON.stringify(ids),
    )
}
