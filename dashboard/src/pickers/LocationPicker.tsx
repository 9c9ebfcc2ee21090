import { useState, type ReactElement } from 'react'
import { QueryBoundary, SearchInput } from '../components'
import { formatCount } from '../formatting'
import { PickerFrame, PickerOptions, type PickerProps } from './PickerFrame'
import { useLocations } from './useLocations'

const SEARCH_THRESHOLD_COUNT = 8

/** Selects location names. A selected location that no display uses any more stays listed. */
export function LocationPicker(props: PickerProps): ReactElement {
  const { value, onChange } = props
  const locationsQuery = useLocations()
  const [search, setSearch] = useState('')
  const isSearchable = (locationsQuery.data?.length ?? 0) > SEARCH_THRESHOLD_COUNT

  return (
    <PickerFrame
      {...props}
      search={
        isSearchable && <SearchInput label="Search locations" value={search} onChange={setSearch} />
      }
    >
      <QueryBoundary query={locationsQuery} skeletonRowCount={2}>
        {(locations) => {
          const displayCounts = new Map(
            locations.map(({ name, displayCount }) => [name, displayCount]),
          )
          const options = [...new Set([...displayCounts.keys(), ...value])]
            .filter((name) => name.toLowerCase().includes(search.trim().toLowerCase()))
            .map((name) => ({
              value: name,
              label: name,
              description: formatCount(displayCounts.get(name) ?? 0, 'display'),
            }))
          const emptyMessage = search ? 'No location matches.' : 'No display has a location yet.'
          return (
            <PickerOptions
              options={options}
              value={value}
              onChange={onChange}
              emptyMessage={emptyMessage}
            />
          )
        }}
      </QueryBoundary>
    </PickerFrame>
  )
}
