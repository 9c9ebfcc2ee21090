import { screen, waitFor } from '@testing-library/react'
import userEvent from '@testing-library/user-event'
import { expect, test, vi } from 'vitest'
import { renderWithProviders } from '../../test/renderWithProviders'
import { ConfirmDialog } from '.'

function renderDialog(onConfirm = vi.fn()) {
  const onClose = vi.fn()
  renderWithProviders(
    <ConfirmDialog title="Unpair?" confirmLabel="Unpair" onConfirm={onConfirm} onClose={onClose} />,
  )
  return onClose
}

test('the initial focus is on Cancel', () => {
  renderDialog()

  expect(screen.getByRole('button', { name: 'Cancel' })).toHaveFocus()
})

test('a successful action closes the dialog', async () => {
  const onClose = renderDialog(vi.fn().mockResolvedValue(undefined))

  await userEvent.click(screen.getByRole('button', { name: 'Unpair' }))

  await waitFor(() => expect(onClose).toHaveBeenCalled())
})

test('a failed action is shown in the open dialog', async () => {
  const onClose = renderDialog(vi.fn().mockRejectedValue(new Error('The display is offline.')))

  await userEvent.click(screen.getByRole('button', { name: 'Unpair' }))

  expect(await screen.findByRole('alert')).toHaveTextContent('The display is offline.')
  expect(onClose).not.toHaveBeenCalled()
})
