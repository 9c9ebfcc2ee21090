import clsx from 'clsx'
import { ArrowDown, ArrowUp, ChevronRight } from 'lucide-react'
import type { MouseEvent, ReactElement, ReactNode } from 'react'
import { Link, useNavigate } from 'react-router'
import styles from './Table.module.css'

export interface Column<Item> {
  header: string
  renderCell: (item: Item) => ReactNode
  /** Replaces the text of the header, which stays its accessible name. */
  headerContent?: ReactNode
  sortKey?: string
  width?: string
  /** `selection` is a leading checkbox; `actions` is right-aligned and has a hidden header. */
  kind?: 'selection' | 'actions'
  /** On a phone the first data cell is a title, and the others follow it on wrapped lines. */
  narrowLayout?: 'hidden' | 'labelled' | 'line'
}

export interface Sort {
  key: string
  direction: 'asc' | 'desc'
}

interface TableProps<Item> {
  label: string
  columns: Column<Item>[]
  items: Item[]
  getItemKey: (item: Item) => string | number
  /** Makes the whole row clickable. Keyboard users need the same link in a `TitleCell`. */
  getItemPath?: (item: Item) => string
  sort?: Sort
  onSortChange?: (sort: Sort) => void
}

const ARIA_SORT_VALUES = { asc: 'ascending', desc: 'descending' } as const

export function Table<Item>({
  label,
  columns,
  items,
  getItemKey,
  getItemPath,
  sort,
  onSortChange,
}: TableProps<Item>): ReactElement {
  const navigate = useNavigate()
  const titleColumn = columns.find((column) => !column.kind)

  function openItem({ target, currentTarget }: MouseEvent, item: Item): void {
    // A dialog that a cell renders is outside the row in the DOM, yet React bubbles its clicks here.
    if (!(target instanceof Element) || !currentTarget.contains(target)) return
    if (getItemPath && !target.closest('a, button, label')) void navigate(getItemPath(item))
  }

  return (
    <table aria-label={label} className={styles.table}>
      <thead>
        <tr>
          {columns.map((column) => (
            <HeaderCell
              key={column.header}
              column={column}
              sort={sort}
              onSortChange={onSortChange}
            />
          ))}
          {getItemPath && <td className={styles.chevron} />}
        </tr>
      </thead>
      <tbody>
        {items.map((item) => (
          <tr
            key={getItemKey(item)}
            className={clsx(getItemPath && styles.clickable)}
            onClick={(event) => openItem(event, item)}
          >
            {columns.map((column) => (
              <td
                key={column.header}
                data-label={column.header}
                className={clsx(
                  column === titleColumn && styles.titleColumn,
                  column.kind && styles[column.kind],
                  column.narrowLayout && styles[column.narrowLayout],
                )}
              >
                {column.renderCell(item)}
              </td>
            ))}
            {getItemPath && (
              <td className={styles.chevron}>
                <ChevronRight size={16} />
              </td>
            )}
          </tr>
        ))}
      </tbody>
    </table>
  )
}

function HeaderCell<Item>({
  column: { header, headerContent, sortKey, width, kind },
  sort,
  onSortChange,
}: Pick<TableProps<Item>, 'sort' | 'onSortChange'> & { column: Column<Item> }): ReactElement {
  const direction = sort && sort.key === sortKey ? sort.direction : undefined
  return (
    <th
      scope="col"
      style={{ width }}
      className={kind && styles[kind]}
      aria-sort={direction && ARIA_SORT_VALUES[direction]}
    >
      {sortKey && onSortChange ? (
        <button
          type="button"
          onClick={() =>
            onSortChange({ key: sortKey, direction: direction === 'asc' ? 'desc' : 'asc' })
          }
        >
          {header}
          {direction === 'desc' ? <ArrowDown size={13} /> : <ArrowUp size={13} />}
        </button>
      ) : (
        (headerContent ?? <span className={clsx(kind && 'visually-hidden')}>{header}</span>)
      )}
    </th>
  )
}

interface TitleCellProps {
  title: string
  subtitle?: ReactNode
  to?: string
}

export function TitleCell({ title, subtitle, to }: TitleCellProps): ReactElement {
  return (
    <div className={styles.titleCell}>
      <strong>{to ? <Link to={to}>{title}</Link> : title}</strong>
      {subtitle && <span>{subtitle}</span>}
    </div>
  )
}
