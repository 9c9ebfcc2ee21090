import { act, screen } from '@testing-library/react'
import { describe, expect, test } from 'vitest'
import { createRefusal, renderPage } from '../test/renderPage'

describe('the form', () => {
  test('explains what is missing, and opens no picker', async () => {
    const { device, clickButton } = renderPage()

    await clickButton('Share screen')

    expect(screen.getByLabelText('Display')).toHaveFocus()
    expect(screen.getByLabelText('Display')).toHaveAccessibleDescription(/Enter the name/)
    expect(screen.getByLabelText('Code')).toHaveAccessibleDescription(/Enter the 4 digits/)
    expect(device.captures).toEqual([])
  })

  test("starts at the code when a display's QR code opened it", () => {
    renderPage({ linkedDisplayName: 'Library' })

    expect(screen.getByLabelText('Display')).toHaveValue('Library')
    expect(screen.getByLabelText('Code')).toHaveFocus()
  })

  test('keeps only the digits of a pasted code', async () => {
    const { user } = renderPage({ linkedDisplayName: 'Library' })

    await user.paste('Code: 48 ２７ 9')

    expect(screen.getByLabelText('Code')).toHaveValue('4827')
  })

  test('sends the chosen device name', async () => {
    const { user, network, startPresenting } = renderPage()
    await user.click(screen.getByText('More options'))
    await user.type(screen.getByLabelText('Device name'), 'Lab cart')

    await startPresenting()

    expect(network.listRequests('POST')[0].url.searchParams.get('senderName')).toBe('Lab cart')
  })

  test('keeps the name after a refusal', async () => {
    const { network, submitForm, clickButton } = renderPage()
    network.respond = () => createRefusal(404, 'display_not_found')
    await submitForm()

    await clickButton('Change the name')

    expect(screen.getByLabelText('Display')).toHaveValue('Room 204')
  })

  test('offers a display that was used before', async () => {
    const { user, startPresenting, clickButton } = renderPage()
    await startPresenting()
    await clickButton('Stop sharing')
    await clickButton('Share again')
    await user.clear(screen.getByLabelText('Display'))

    await clickButton('Room 204')

    expect(screen.getByLabelText('Display')).toHaveValue('Room 204')
    expect(screen.getByLabelText('Code')).toHaveFocus()
  })
})

test('a second code gets an empty, focused field', async () => {
  const { network, submitForm } = renderPage()
  network.respond = () => createRefusal(401, 'second_code_required', { challengeToken: 'token' })

  await submitForm()

  await screen.findByRole('heading', { name: 'One more code' })
  expect(screen.getByLabelText('Code')).toHaveValue('')
  expect(screen.getByLabelText('Code')).toHaveFocus()
})

test("a takeover request shows in the tab's title, as text, and can be declined", async () => {
  const { device, startPresenting, clickButton } = renderPage()
  await startPresenting()
  const takeoverPrompt = { promptId: 'prompt', senderName: '<b>iPad</b>', remainingMs: 15_000 }

  act(() => device.peer.receiveStatus({ takeoverPrompt }))
  expect(document.title).toContain('<b>iPad</b> wants to present')
  await clickButton('Keep presenting')

  expect(device.peer.sentMessages).toMatchObject([{ isAccepted: false }])
  expect(screen.getByRole('heading')).toHaveTextContent('You’re presenting')
})

test('a source without the requested sound is pointed out until that is accepted', async () => {
  const { user, startPresenting, clickButton } = renderPage()
  await user.click(screen.getByLabelText('Share sound'))
  await startPresenting()
  expect(screen.getByRole('heading')).toHaveTextContent('without sound')

  await clickButton('Continue without sound')

  expect(screen.getByRole('heading')).not.toHaveTextContent('without sound')
})
