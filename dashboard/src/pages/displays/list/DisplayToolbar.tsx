import { Download } from 'lucide-react'
import type { ChangeEvent, ReactElement } from 'react'
import { api, unwrapResponse, useAction } from '../../../api'
import { Button, Options, SearchInput, Select, Toolbar } from '../../../components'
import { useListParams } from '../../../hooks/useListParams'
import { useLocations } from '../../../pickers/useLocations'
import { usePlaylistLabels } from '../usePlaylistLabels'
import {
  parseDisplayFilter,
  SORT_LABELS,
  STATUS_FILTER_LABELS,
  type DisplayFilter,
} from './displayFilter'
import styles from './DisplayList.module.css'

async function downloadCsv(query: DisplayFilter): Promise<void> {
  const csv = await unwrapResponse(
    api.GET('/admin/displays/export', { params: { query }, parseAs: 'blob' }),
  )
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(csv),
    download: 'displays.csv',
  })
  link.click()
  URL.revokeObjectURL(link.href)
}

export function DisplayToolbar(): ReactElement {
  const { searchParams, updateParams } = useListParams()
  const filter = parseDisplayFilter(searchParams)
  const locationNames = new Set(useLocations().data?.map(({ name }) => name))
  if (filter.location) locationNames.add(filter.location)
  const playlistLabels = usePlaylistLabels()
  const csvExport = useAction(downloadCsv)

  function bindParam(name: string) {
    return {
      value: searchParams.get(name) ?? '',
      onChange: (event: ChangeEvent<HTMLSelectElement>) =>
        updateParams({ [name]: event.target.value }),
    }
  }

  return (
    <Toolbar>
      <SearchInput
        label="Search by name or location"
        value={filter.search ?? ''}
        onChange={(search) => updateParams({ search })}
      />
      <Select aria-label="Filter by location" {...bindParam('location')}>
        <option value="">All locations</option>
        {[...locationNames].map((name) => (
          <option key={name} value={name}>
            {name}
          </option>
        ))}
      </Select>
      <Select aria-label="Filter by status" {...bindParam('status')}>
        <Options labels={{ '': 'Any status', ...STATUS_FILTER_LABELS }} />
      </Select>
      <Select aria-label="Filter by playlist" {...bindParam('playlist')}>
        <Options labels={{ '': 'Any playlist', none: 'No playlist', ...playlistLabels }} />
      </Select>
      <Select
        aria-label="Order"
        className={styles.narrowOnly}
        {...bindParam('sort')}
        value={filter.sort}
      >
        <Options labels={SORT_LABELS} />
      </Select>
      <Button
        variant="ghost"
        icon={Download}
        className={styles.export}
        isLoading={csvExport.isPending}
        onClick={() => csvExport.mutate(filter)}
      >
        Export CSV
      </Button>
    </Toolbar>
  )
}
