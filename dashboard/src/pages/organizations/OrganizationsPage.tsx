import { useQuery } from '@tanstack/react-query'
import { Building2, Pencil, Plus } from 'lucide-react'
import { useState, type ReactElement } from 'react'
import { api, unwrapResponse, type Schemas } from '../../api'
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  Page,
  QueryBoundary,
  Row,
  Table,
  TitleCell,
  type Column,
} from '../../components'
import { formatDate, formatNumber } from '../../formatting'
import { SubscriptionPill } from '../../session/SubscriptionPill'
import { AccountLinkDialog, type IssuedLink } from '../account/AccountLinkDialog'
import { InviteAdministratorDialog } from './InviteAdministratorDialog'
import { OrganizationDialog } from './OrganizationDialog'

type Organization = Schemas['OperatorOrganization']
type OpenDialog =
  | { kind: 'edit'; organization?: Organization }
  | { kind: 'invite'; organization: Organization }
  | { kind: 'link'; link: IssuedLink }

const DETAIL_COLUMNS: Column<Organization>[] = [
  {
    header: 'Organization',
    renderCell: ({ name, createdAt }) => (
      <TitleCell title={name} subtitle={`Created ${formatDate(createdAt)}`} />
    ),
  },
  {
    header: 'Subscription',
    renderCell: ({ subscription }) => <SubscriptionPill subscription={subscription} />,
  },
  {
    header: 'Displays',
    narrowLayout: 'labelled',
    renderCell: ({ displayCount }) => formatNumber(displayCount),
  },
  {
    header: 'People',
    narrowLayout: 'labelled',
    renderCell: ({ userCount }) => formatNumber(userCount),
  },
]

export function OrganizationsPage(): ReactElement {
  const [dialog, setDialog] = useState<OpenDialog>()
  const closeDialog = () => setDialog(undefined)
  const organizationsQuery = useQuery({
    queryKey: ['organizations'],
    queryFn: () => unwrapResponse(api.GET('/admin/organizations')),
  })

  const actionsColumn: Column<Organization> = {
    header: 'Actions',
    kind: 'actions',
    renderCell: (organization) => (
      <Row gap="xxs">
        <Button size="small" onClick={() => setDialog({ kind: 'invite', organization })}>
          Invite administrator
        </Button>
        <IconButton
          icon={Pencil}
          size="small"
          label={`Edit ${organization.name}`}
          onClick={() => setDialog({ kind: 'edit', organization })}
        />
      </Row>
    ),
  }

  return (
    <Page
      title="Organizations"
      actions={
        <Button variant="primary" icon={Plus} onClick={() => setDialog({ kind: 'edit' })}>
          New organization
        </Button>
      }
    >
      <Card isFlush>
        <QueryBoundary query={organizationsQuery}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                icon={Building2}
                title="No organizations yet"
                description="Create one for each school, district or company, then invite its administrator."
              />
            ) : (
              <Table
                label="Organizations"
                items={items}
                columns={[...DETAIL_COLUMNS, actionsColumn]}
                getItemKey={({ id }) => id}
              />
            )
          }
        </QueryBoundary>
      </Card>
      {dialog?.kind === 'edit' && (
        <OrganizationDialog
          organization={dialog.organization}
          onCreated={(organization) => setDialog({ kind: 'invite', organization })}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'invite' && (
        <InviteAdministratorDialog
          organization={dialog.organization}
          onInvited={(link) => setDialog({ kind: 'link', link })}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'link' && <AccountLinkDialog link={dialog.link} onClose={closeDialog} />}
    </Page>
  )
}
