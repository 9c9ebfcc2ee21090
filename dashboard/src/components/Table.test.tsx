import { screen } from '@testing-library/react'
import userEvent from '@testing-library/user-event'
import { expect, test, vi } from 'vitest'
import { renderWithProviders } from '../../test/renderWithProviders'
import { Checkbox, Pagination, Table, type Column } from '.'

const COLUMNS: Column<string>[] = [
  { header: 'Select', kind: 'selection', renderCell: () => <Checkbox label="Select row" /> },
  { header: 'Name', sortKey: 'name', renderCell: (name) => name },
]

function renderTable(props = {}) {
  return renderWithProviders(
    <Table
      label="Displays"
      columns={COLUMNS}
      items={['Library']}
      getItemKey={(name) => name}
      getItemPath={() => '/displays/1'}
      {...props}
    />,
  )
}

test('a click on a row opens its item', async () => {
  const router = renderTable()

  await userEvent.click(screen.getByText('Library'))

  expect(router.state.location.pathname).toBe('/displays/1')
})

test("a click on a row's checkbox does not open the item", async () => {
  const router = renderTable()

  await userEvent.click(screen.getByRole('checkbox'))

  expect(router.state.location.pathname).toBe('/')
})

test('a click on the ascending sort column requests descending order', async () => {
  const onSortChange = vi.fn()
  renderTable({ sort: { key: 'name', direction: 'asc' }, onSortChange })

  await userEvent.click(screen.getByRole('button', { name: 'Name' }))

  expect(onSortChange).toHaveBeenCalledWith({ key: 'name', direction: 'desc' })
})

test('a page beyond the end moves to the last page', () => {
  const onPageChange = vi.fn()

  renderWithProviders(
    <Pagination page={9} pageSize={50} totalCount={120} onPageChange={onPageChange} />,
  )

  expect(onPageChange).toHaveBeenCalledWith(3)
})
