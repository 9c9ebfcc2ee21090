import { useQuery } from '@tanstack/react-query'
import { Link2Off } from 'lucide-react'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useLocation, useNavigate } from 'react-router'
import { api, hasErrorStatus, unwrapResponse, type Schemas } from '../../api'
import { Button, ButtonLink, EmptyState, Form, QueryBoundary, TextField } from '../../components'
import { ROLE_LABELS } from '../../session/roles'
import { useSetSession } from '../../session/sessionQuery'
import { StandaloneLayout } from '../../shell/StandaloneLayout'
import { NEW_PASSWORD_HINT, PasswordField } from './PasswordField'

/** Redeems an invitation or a password reset link, whose token is the URL's fragment. */
export function AccountLinkPage(): ReactElement {
  const token = useLocation().hash.slice(1)
  const linkQuery = useQuery({
    queryKey: ['account-link', token],
    queryFn: () => unwrapResponse(api.POST('/admin/account-links/inspect', { body: { token } })),
    // A redeemed token is invalid, so the lookup must not be repeated after the mutation.
    staleTime: 'static',
  })

  if (linkQuery.data) return <RedemptionForm key={token} token={token} link={linkQuery.data} />
  return (
    <StandaloneLayout>
      {hasErrorStatus(linkQuery.error, 410) ? (
        <EmptyState
          icon={Link2Off}
          title="This link no longer works"
          description="It has expired or was already used. Ask whoever sent it for a new one."
          action={<ButtonLink to="/sign-in">Go to sign in</ButtonLink>}
        />
      ) : (
        <QueryBoundary query={linkQuery}>{() => null}</QueryBoundary>
      )}
    </StandaloneLayout>
  )
}

interface RedemptionFormProps {
  token: string
  link: Schemas['AccountLinkDetails']
}

function RedemptionForm({ token, link }: RedemptionFormProps): ReactElement {
  const navigate = useNavigate()
  const setSession = useSetSession()
  const isInvitation = link.purpose === 'invitation'
  const form = useForm({ defaultValues: { name: link.name, password: '' } })
  const { errors, isSubmitting } = form.formState

  async function redeemLink({ name, password }: { name: string; password: string }): Promise<void> {
    const body = { token, password, name: isInvitation ? name : undefined }
    setSession(await unwrapResponse(api.POST('/admin/account-links/redeem', { body })))
    await navigate('/', { replace: true })
  }

  return (
    <StandaloneLayout
      title={isInvitation ? `Join ${link.organizationName ?? 'Hallbeam'}` : 'Choose a new password'}
      description={
        isInvitation
          ? `You’ve been invited as an ${ROLE_LABELS[link.role].toLowerCase()}.`
          : 'This signs you out everywhere else.'
      }
    >
      <Form
        form={form}
        onSubmit={redeemLink}
        actions={
          <Button type="submit" variant="primary" isLoading={isSubmitting}>
            {isInvitation ? 'Create account' : 'Save password'}
          </Button>
        }
      >
        <TextField label="Email" autoComplete="username" readOnly value={link.email} />
        {isInvitation && (
          <TextField
            label="Your name"
            autoComplete="name"
            error={errors.name?.message}
            {...form.register('name', { required: 'Enter your name.' })}
          />
        )}
        <PasswordField
          label="Password"
          autoComplete="new-password"
          hint={NEW_PASSWORD_HINT}
          error={errors.password?.message}
          {...form.register('password', { required: 'Choose a password.' })}
        />
      </Form>
    </StandaloneLayout>
  )
}
