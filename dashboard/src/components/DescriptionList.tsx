import type { ReactElement, ReactNode } from 'react'
import styles from './DescriptionList.module.css'

interface DescriptionListProps {
  /** Term to description, in order. An entry whose description is null or undefined is omitted. */
  entries: Record<string, ReactNode>
}

export function DescriptionList({ entries }: DescriptionListProps): ReactElement {
  return (
    <dl className={styles.list}>
      {Object.entries(entries)
        .filter(([, description]) => description !== null && description !== undefined)
        .map(([term, description]) => (
          <div key={term}>
            <dt>{term}</dt>
            <dd>{description}</dd>
          </div>
        ))}
    </dl>
  )
}
