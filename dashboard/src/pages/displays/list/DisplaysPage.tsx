import { Plus, TriangleAlert } from 'lucide-react'
import { useState, type ReactElement } from 'react'
import { Button, ButtonLink, Page } from '../../../components'
import { AddDisplayDialog } from '../pairing/AddDisplayDialog'
import { Checklist } from './Checklist'
import { DisplayList } from './DisplayList'
import { FleetSummary } from './FleetSummary'

export function DisplaysPage(): ReactElement {
  const [isAdding, setIsAdding] = useState(false)
  const startAdding = () => setIsAdding(true)
  return (
    <Page
      title="Displays"
      actions={
        <>
          <ButtonLink to="/alerts/new" variant="dangerOutline" icon={TriangleAlert}>
            Send alert
          </ButtonLink>
          <Button variant="primary" icon={Plus} onClick={startAdding}>
            Add display
          </Button>
        </>
      }
    >
      <Checklist onAddDisplay={startAdding} />
      <FleetSummary />
      <DisplayList onAddDisplay={startAdding} />
      {isAdding && <AddDisplayDialog onClose={() => setIsAdding(false)} />}
    </Page>
  )
}
