import { useSearchParams } from 'react-router'

export interface ListParams {
  searchParams: URLSearchParams
  /** One-based. */
  page: number
  setPage: (page: number) => void
  /** Merges `changes` into the query string, omits empty values, and returns to the first page. */
  updateParams: (changes: Record<string, string>) => void
}

/** Keeps a list's filters and page in the URL, so that a view can be reloaded and shared. */
export function useListParams(): ListParams {
  const [searchParams, setSearchParams] = useSearchParams()
  const page = Number(searchParams.get('page'))

  function updateParams(changes: Record<string, string>): void {
    const entries = Object.entries({ ...Object.fromEntries(searchParams), page: '', ...changes })
    setSearchParams(
      entries.filter(([, value]) => value !== ''),
      { replace: true, preventScrollReset: !('page' in changes) },
    )
  }

  return {
    searchParams,
    page: Number.isSafeInteger(page) && page > 0 ? page : 1,
    setPage: (nextPage) => updateParams({ page: nextPage > 1 ? String(nextPage) : '' }),
    updateParams,
  }
}
