import type { UseQueryResult } from '@tanstack/react-query'
import type { ComponentProps, ReactElement, ReactNode } from 'react'
import { useListParams } from '../hooks/useListParams'
import { Pagination } from './Pagination'
import { QueryBoundary } from './States'
import { Table } from './Table'

export const PAGE_SIZE = 50

type PagedTableProps<Item> = Omit<ComponentProps<typeof Table<Item>>, 'items'> & {
  /** Requests `PAGE_SIZE` items of the page in `useListParams`. */
  query: UseQueryResult<{ items: Item[]; totalCount: number }>
  emptyState: ReactNode
}

/** A server-paged `Table` with its loading, error, offline and empty states. */
export function PagedTable<Item>({
  query,
  emptyState,
  ...tableProps
}: PagedTableProps<Item>): ReactElement {
  const { page, setPage } = useListParams()
  return (
    <QueryBoundary query={query}>
      {({ items, totalCount }) => (
        <>
          {totalCount === 0 ? emptyState : <Table items={items} {...tableProps} />}
          <Pagination
            page={page}
            pageSize={PAGE_SIZE}
            totalCount={totalCount}
            onPageChange={setPage}
          />
        </>
      )}
    </QueryBoundary>
  )
}
