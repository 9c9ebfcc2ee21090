import { useQuery } from '@tanstack/react-query'
import { Check } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { Link } from 'react-router'
import { api, unwrapResponse, type Schemas } from '../../../api'
import { Button, Card } from '../../../components'
import { useSession } from '../../../session/useSession'
import styles from './Checklist.module.css'

interface Step {
  key: keyof Schemas['Checklist']
  title: string
  description: string
  /** Absent for the step that opens a dialog of this page. */
  to?: string
}

const STEPS: Step[] = [
  { key: 'hasDisplay', title: 'Pair a display', description: 'Enter the code that the TV shows.' },
  {
    key: 'hasPlaylist',
    title: 'Make a playlist',
    description: 'What plays when nobody presents.',
    to: '/playlists',
  },
  {
    key: 'hasAlertProvider',
    title: 'Link a provider',
    description: 'Show emergency alerts automatically.',
    to: '/alerts/providers',
  },
  {
    key: 'hasDrill',
    title: 'Run a drill',
    description: 'Check that alerts reach every screen.',
    to: '/alerts/new?drill=1',
  },
]

export function Checklist({ onAddDisplay }: { onAddDisplay: () => void }): ReactNode {
  const storageKey = `hallbeam.checklistHidden.${useSession().organization?.id}`
  const [isHidden, setIsHidden] = useState(() => localStorage.getItem(storageKey) !== null)
  const { data: checklist } = useQuery({
    queryKey: ['checklist'],
    queryFn: () => unwrapResponse(api.GET('/admin/checklist')),
    enabled: !isHidden,
  })
  const doneCount = STEPS.filter((step) => checklist?.[step.key]).length
  if (isHidden || !checklist || doneCount === STEPS.length) return null

  function hideChecklist(): void {
    setIsHidden(true)
    localStorage.setItem(storageKey, 'true')
  }

  return (
    <Card
      title="Get started"
      description={`${doneCount} of ${STEPS.length} steps done`}
      actions={
        <Button variant="ghost" size="small" onClick={hideChecklist}>
          Hide
        </Button>
      }
    >
      <ol className={styles.steps}>
        {STEPS.map(({ key, title, description, to }, index) => (
          <li key={key} className={checklist[key] ? styles.done : undefined}>
            <span className={styles.marker}>
              {checklist[key] ? <Check size={15} role="img" aria-label="Done" /> : index + 1}
            </span>
            <div>
              {to ? (
                <Link to={to}>{title}</Link>
              ) : (
                <button type="button" onClick={onAddDisplay}>
                  {title}
                </button>
              )}
              <p>{description}</p>
            </div>
          </li>
        ))}
      </ol>
    </Card>
  )
}
