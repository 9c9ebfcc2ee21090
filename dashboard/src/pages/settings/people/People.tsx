import { useQuery } from '@tanstack/react-query'
import { KeyRound, Link2, Pencil, Plus, Trash2 } from 'lucide-react'
import { useState, type ReactElement } from 'react'
import { toast } from 'sonner'
import { api, unwrapResponse, useAction, type Schemas } from '../../../api'
import {
  Button,
  Card,
  ConfirmDialog,
  IconButton,
  Pill,
  QueryBoundary,
  RelativeTime,
  Row,
  SecondaryText,
  Table,
  TitleCell,
  type Column,
} from '../../../components'
import { ROLE_LABELS } from '../../../session/roles'
import { useSession } from '../../../session/useSession'
import { AccountLinkDialog, type IssuedLink } from '../../account/AccountLinkDialog'
import { EditPersonDialog, InvitePersonDialog } from './PersonDialogs'

type User = Schemas['User']
type OpenDialog =
  | { kind: 'invite' }
  | { kind: 'edit' | 'remove'; person: User }
  | { kind: 'link'; link: IssuedLink }

const DETAIL_COLUMNS: Column<User>[] = [
  {
    header: 'Person',
    renderCell: ({ name, email }) => <TitleCell title={name} subtitle={name !== email && email} />,
  },
  {
    header: 'Role',
    width: '32%',
    narrowLayout: 'line',
    renderCell: ({ role, locations }) => (
      <>
        {ROLE_LABELS[role]}
        {locations.length > 0 && <SecondaryText> · {locations.join(', ')}</SecondaryText>}
      </>
    ),
  },
  {
    header: 'Last sign-in',
    renderCell: ({ status, lastSignedInAt }) =>
      status === 'invited' ? (
        <Pill tone="warning">Invited</Pill>
      ) : (
        <SecondaryText>
          {lastSignedInAt ? <RelativeTime timestamp={lastSignedInAt} /> : 'Never signed in'}
        </SecondaryText>
      ),
  },
]

async function removePerson({ id, name }: User): Promise<void> {
  await unwrapResponse(api.DELETE('/admin/users/{userId}', { params: { path: { userId: id } } }))
  toast.success(`${name} was removed`)
}

export function People(): ReactElement {
  const currentUserId = useSession().user.id
  const [dialog, setDialog] = useState<OpenDialog>()
  const closeDialog = () => setDialog(undefined)
  const showLink = (link: IssuedLink) => setDialog({ kind: 'link', link })
  const peopleQuery = useQuery({
    queryKey: ['users'],
    queryFn: () => unwrapResponse(api.GET('/admin/users')),
  })
  const linkCreation = useAction(async ({ id, email }: User) => {
    const params = { path: { userId: id } }
    showLink({
      ...(await unwrapResponse(api.POST('/admin/users/{userId}/link', { params }))),
      email,
    })
  })

  function renderActions(person: User): ReactElement {
    const isInvited = person.status === 'invited'
    return (
      <Row gap="xxs">
        <IconButton
          icon={Pencil}
          size="small"
          label={`Edit ${person.name}`}
          onClick={() => setDialog({ kind: 'edit', person })}
        />
        <IconButton
          icon={isInvited ? Link2 : KeyRound}
          size="small"
          label={`${isInvited ? 'New invitation link' : 'Password reset link'} for ${person.name}`}
          isLoading={linkCreation.isPending && linkCreation.variables.id === person.id}
          onClick={() => linkCreation.mutate(person)}
        />
        <IconButton
          icon={Trash2}
          size="small"
          label={`Remove ${person.name}`}
          disabled={person.id === currentUserId}
          onClick={() => setDialog({ kind: 'remove', person })}
        />
      </Row>
    )
  }

  return (
    <Card
      isFlush
      title="People"
      description="Who can sign in to this dashboard. Presenters need no account."
      actions={
        <Button variant="primary" icon={Plus} onClick={() => setDialog({ kind: 'invite' })}>
          Invite person
        </Button>
      }
    >
      <QueryBoundary query={peopleQuery}>
        {({ items }) => (
          <Table
            label="People"
            items={items}
            columns={[
              ...DETAIL_COLUMNS,
              { header: 'Actions', kind: 'actions', renderCell: renderActions },
            ]}
            getItemKey={({ id }) => id}
          />
        )}
      </QueryBoundary>
      {dialog?.kind === 'invite' && (
        <InvitePersonDialog onInvited={showLink} onClose={closeDialog} />
      )}
      {dialog?.kind === 'link' && <AccountLinkDialog link={dialog.link} onClose={closeDialog} />}
      {dialog?.kind === 'edit' && <EditPersonDialog person={dialog.person} onClose={closeDialog} />}
      {dialog?.kind === 'remove' && (
        <ConfirmDialog
          title={`Remove ${dialog.person.name}?`}
          description="Their access ends at once. What they changed stays in the audit log."
          confirmLabel="Remove"
          onConfirm={() => removePerson(dialog.person)}
          onClose={closeDialog}
        />
      )}
    </Card>
  )
}
