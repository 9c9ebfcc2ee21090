import { ChevronLeft, ChevronRight } from 'lucide-react'
import { useEffect, type ReactNode } from 'react'
import { formatNumber } from '../formatting'
import { IconButton } from './Button'
import styles from './Pagination.module.css'

interface PaginationProps {
  /** One-based. */
  page: number
  pageSize: number
  totalCount: number
  onPageChange: (page: number) => void
}

/** Renders nothing for a single page, and moves to the last page when `page` is beyond it. */
export function Pagination({
  page,
  pageSize,
  totalCount,
  onPageChange,
}: PaginationProps): ReactNode {
  const pageCount = Math.max(1, Math.ceil(totalCount / pageSize))
  useEffect(() => {
    if (page > pageCount) onPageChange(pageCount)
  }, [page, pageCount, onPageChange])

  if (pageCount === 1) return null
  const firstPosition = formatNumber((page - 1) * pageSize + 1)
  const lastPosition = formatNumber(Math.min(page * pageSize, totalCount))
  return (
    <div role="group" aria-label="Pages" className={styles.pagination}>
      <span aria-live="polite">
        {firstPosition}–{lastPosition} of {formatNumber(totalCount)}
      </span>
      <IconButton
        icon={ChevronLeft}
        label="Previous page"
        variant="secondary"
        size="small"
        disabled={page <= 1}
        onClick={() => onPageChange(page - 1)}
      />
      <IconButton
        icon={ChevronRight}
        label="Next page"
        variant="secondary"
        size="small"
        disabled={page >= pageCount}
        onClick={() => onPageChange(page + 1)}
      />
    </div>
  )
}
