import { useState, type ReactElement } from 'react'
import { api, unwrapResponse, useAction } from '../../../api'
import { Button, Row } from '../../../components'
import { formatNumber } from '../../../formatting'
import type { DisplayFilter } from '../list/displayFilter'
import styles from './Bulk.module.css'
import type { Selection } from '../list/useSelection'
import { BulkActionDialog } from './BulkActionDialog'
import { BULK_ACTIONS, type BulkAction } from './bulkActions'
import { BulkResultsDialog } from './BulkResultsDialog'
import type { BulkResult } from './runBulkAction'

const MAXIMUM_PAGE_SIZE = 200

interface BulkActionBarProps {
  selection: Selection
  filter: DisplayFilter
  matchCount: number
}

export function BulkActionBar({ selection, filter, matchCount }: BulkActionBarProps): ReactElement {
  const [action, setAction] = useState<BulkAction>()
  const [results, setResults] = useState<BulkResult[]>()
  const selectedCount = selection.names.size

  const selectAll = useAction(async () => {
    const displays = []
    for (let page = 1; ; page++) {
      const query = { ...filter, page, pageSize: MAXIMUM_PAGE_SIZE }
      const { items } = await unwrapResponse(api.GET('/admin/displays', { params: { query } }))
      displays.push(...items)
      if (items.length < MAXIMUM_PAGE_SIZE) return selection.setSelected(displays, true)
    }
  })

  function showResults(nextResults: BulkResult[]): void {
    setResults(nextResults)
    // The displays that may succeed on a retry stay selected.
    selection.setSelected(
      nextResults.filter(({ outcome }) => outcome === 'done' || outcome === 'not_found'),
      false,
    )
  }

  return (
    <>
      {selectedCount > 0 && (
        <Row role="group" aria-label="Selected displays" gap="xs" className={styles.bulkBar}>
          <strong aria-live="polite">{formatNumber(selectedCount)} selected</strong>
          {selectedCount < matchCount && (
            <Button
              variant="ghost"
              size="small"
              isLoading={selectAll.isPending}
              onClick={() => selectAll.mutate()}
            >
              Select all {formatNumber(matchCount)}
            </Button>
          )}
          <Button variant="ghost" size="small" onClick={selection.clear}>
            Clear
          </Button>
          <Row className={styles.bulkActions}>
            {BULK_ACTIONS.map((candidate) => (
              <Button
                key={candidate.label}
                size="small"
                variant={candidate.isDestructive ? 'dangerOutline' : 'secondary'}
                onClick={() => setAction(candidate)}
              >
                {candidate.label}
              </Button>
            ))}
          </Row>
        </Row>
      )}
      {action && !results && (
        <BulkActionDialog
          action={action}
          names={selection.names}
          onFinish={showResults}
          onClose={() => setAction(undefined)}
        />
      )}
      {results && (
        <BulkResultsDialog
          results={results}
          onClose={() => {
            setResults(undefined)
            setAction(undefined)
          }}
        />
      )}
    </>
  )
}
