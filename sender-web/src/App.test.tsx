import { screen } from '@testing-library/react'
import { describe, expect, test } from 'vitest'
import { FakeNetwork, renderPage } from '../test/renderPage'

describe('a phone that cannot capture', () => {
  const environment = { canCapture: false, platform: 'android', linkedDisplayName: 'Gym' } as const

  function createNetwork(androidAppUrl: string | null) {
    const network = new FakeNetwork()
    network.respond = () => Response.json({ iosAppUrl: 'https://ios.example.com', androidAppUrl })
    return network
  }

  test('is offered the app with the server and display, and its own store', async () => {
    renderPage(environment, createNetwork('https://android.example.com'))

    expect(screen.getByRole('link', { name: 'Open the app' })).toHaveAttribute(
      'href',
      'hallbeam://connect?server=https%3A%2F%2Fpresent.example.edu&display=Gym',
    )
    expect(await screen.findByRole('link', { name: /Google Play/ })).toHaveAttribute(
      'href',
      'https://android.example.com',
    )
  })

  test('is sent to IT when the operator has set no store link', async () => {
    renderPage(environment, createNetwork(null))

    expect(await screen.findByText(/Ask your IT team/)).toBeVisible()
  })
})

test('an insecure address links to the secure one', () => {
  renderPage({ canCapture: false, isSecure: false, serverUrl: 'http://present.example.edu:8080' })

  expect(screen.getByRole('link')).toHaveAttribute('href', 'https://present.example.edu')
})

test('a desktop browser that cannot capture names ones that can', () => {
  renderPage({ canCapture: false })

  expect(screen.getByRole('alert')).toHaveTextContent('Chrome, Edge, Firefox or Safari')
})
