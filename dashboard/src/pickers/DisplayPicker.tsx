import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { api, unwrapResponse } from '../api'
import { QueryBoundary, SearchInput } from '../components'
import { formatNumber } from '../formatting'
import { PickerFrame, PickerNote, PickerOptions, type PickerProps } from './PickerFrame'

/** Selects display IDs through a server-side search. */
export function DisplayPicker(props: PickerProps): ReactElement {
  const [search, setSearch] = useState('')
  const displaysQuery = useQuery({
    queryKey: ['displays', 'picker', search],
    queryFn: () => unwrapResponse(api.GET('/admin/displays', { params: { query: { search } } })),
    placeholderData: keepPreviousData,
  })

  return (
    <PickerFrame
      {...props}
      search={
        <SearchInput label="Search by name or location" value={search} onChange={setSearch} />
      }
    >
      <QueryBoundary query={displaysQuery} skeletonRowCount={3}>
        {({ items, totalCount }) => (
          <>
            <PickerOptions
              options={items.map(({ id, name, location }) => ({
                value: id,
                label: name,
                description: location,
              }))}
              value={props.value}
              onChange={props.onChange}
              emptyMessage={search ? 'No display matches.' : 'No display is paired yet.'}
            />
            {totalCount > items.length && (
              <PickerNote>
                Search to find the other {formatNumber(totalCount - items.length)}.
              </PickerNote>
            )}
          </>
        )}
      </QueryBoundary>
    </PickerFrame>
  )
}
