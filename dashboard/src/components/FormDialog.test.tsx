import { ApiError } from '@hallbeam/api-client'
import { screen } from '@testing-library/react'
import userEvent from '@testing-library/user-event'
import { useForm } from 'react-hook-form'
import { expect, test, vi } from 'vitest'
import { renderWithProviders } from '../../test/renderWithProviders'
import { FormDialog, TextField } from '.'

function NameDialog({ onSubmit = vi.fn(), onClose = vi.fn() }) {
  const form = useForm({ defaultValues: { name: '' } })
  return (
    <FormDialog title="Rename" form={form} submitLabel="Save" onSubmit={onSubmit} onClose={onClose}>
      <TextField
        label="Name"
        error={form.formState.errors.name?.message}
        {...form.register('name')}
      />
    </FormDialog>
  )
}

function createRefusal(fields: Record<string, string>) {
  const error = { code: 'invalid_request', message: 'Refused.', details: { fields } }
  return new ApiError(400, { error })
}

async function submitName(error: Error) {
  renderWithProviders(<NameDialog onSubmit={vi.fn().mockRejectedValue(error)} />)
  await userEvent.type(screen.getByLabelText('Name'), 'Library{Enter}')
  return screen.findByRole('alert')
}

test('a connection failure is shown and keeps the typed value', async () => {
  expect(await submitName(new TypeError('Failed to fetch'))).toHaveTextContent('Can’t reach')
  expect(screen.getByLabelText('Name')).toHaveValue('Library')
})

test("the server's field error describes that field", async () => {
  await submitName(createRefusal({ name: 'That name is taken.' }))

  expect(screen.getByLabelText('Name')).toHaveAccessibleDescription('That name is taken.')
})

test('an error for a field that the form lacks is shown for the whole form', async () => {
  expect(await submitName(createRefusal({ revision: 'Stale.' }))).toHaveTextContent('Refused.')
})

test('a pending submission ignores a second one', async () => {
  const onSubmit = vi.fn(() => new Promise(() => {}))
  renderWithProviders(<NameDialog onSubmit={onSubmit} />)

  await userEvent.type(screen.getByLabelText('Name'), 'Library{Enter}{Enter}')

  expect(onSubmit).toHaveBeenCalledTimes(1)
})

test('an unchanged form closes without a confirmation', async () => {
  const onClose = vi.fn()
  renderWithProviders(<NameDialog onClose={onClose} />)

  await userEvent.click(screen.getByRole('button', { name: 'Cancel' }))

  expect(onClose).toHaveBeenCalled()
})

test('a changed form closes only after a confirmation', async () => {
  const onClose = vi.fn()
  renderWithProviders(<NameDialog onClose={onClose} />)
  await userEvent.type(screen.getByLabelText('Name'), 'Library')

  await userEvent.click(screen.getByRole('button', { name: 'Cancel' }))
  expect(onClose).not.toHaveBeenCalled()

  await userEvent.click(screen.getByRole('button', { name: 'Discard' }))
  expect(onClose).toHaveBeenCalled()
})
