import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { Monitor, SearchX } from 'lucide-react'
import type { ReactElement } from 'react'
import { api, LIVE_POLL_INTERVAL_MS, unwrapResponse } from '../../../api'
import { Button, Card, EmptyState, PAGE_SIZE, PagedTable } from '../../../components'
import { useListParams } from '../../../hooks/useListParams'
import { BulkActionBar } from '../bulk/BulkActionBar'
import { createSelectionColumn, DISPLAY_COLUMNS } from './displayColumns'
import { EMPTY_FILTER_PARAMS, hasActiveFilter, parseDisplayFilter } from './displayFilter'
import { DisplayToolbar } from './DisplayToolbar'
import { useSelection } from './useSelection'

export function DisplayList({ onAddDisplay }: { onAddDisplay: () => void }): ReactElement {
  const { searchParams, page, updateParams } = useListParams()
  const { sort, direction, ...filter } = parseDisplayFilter(searchParams)
  const query = { ...filter, sort, direction, page, pageSize: PAGE_SIZE }
  const displaysQuery = useQuery({
    queryKey: ['displays', 'list', query],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/admin/displays', { params: { query }, signal })),
    placeholderData: keepPreviousData,
    refetchInterval: LIVE_POLL_INTERVAL_MS,
  })
  const selection = useSelection(JSON.stringify(filter))
  const { items = [], totalCount } = displaysQuery.data ?? {}
  const isFiltered = hasActiveFilter(searchParams)
  const isFleetEmpty = totalCount === 0 && !isFiltered && !displaysQuery.isPlaceholderData

  const emptyState = isFleetEmpty ? (
    <EmptyState
      icon={Monitor}
      title="No displays yet"
      description="Open Hallbeam on a TV. It shows a code that pairs it with your organization."
      action={<Button onClick={onAddDisplay}>Pair your first display</Button>}
    />
  ) : (
    <EmptyState
      icon={SearchX}
      title="No display matches"
      description="Try another search, or clear the filters."
      action={<Button onClick={() => updateParams(EMPTY_FILTER_PARAMS)}>Clear filters</Button>}
    />
  )

  return (
    <Card isFlush>
      {!isFleetEmpty && <DisplayToolbar />}
      <BulkActionBar selection={selection} filter={filter} matchCount={totalCount ?? 0} />
      <PagedTable
        label="Displays"
        query={displaysQuery}
        emptyState={emptyState}
        columns={[createSelectionColumn(selection, items), ...DISPLAY_COLUMNS]}
        getItemKey={({ id }) => id}
        getItemPath={({ id }) => `/displays/${id}`}
        sort={{ key: sort, direction }}
        onSortChange={(nextSort) =>
          updateParams({ sort: nextSort.key, direction: nextSort.direction })
        }
      />
    </Card>
  )
}
