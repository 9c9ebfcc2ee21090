import { expect, it } from 'vitest'
import { createProviderValues, toProviderInput } from './providerForm'

it('drops the feed address and the locations that a later choice has hidden', () => {
  const values = createProviderValues()
  const feed = { ...values.feed, url: 'https://alerts.example.org/feed' }
  expect(toProviderInput({ ...values, feed, locations: ['North'] })).toMatchObject({
    feed: null,
    locations: [],
  })
})

it('trims a pasted feed address', () => {
  const values = createProviderValues()
  const feed = { ...values.feed, url: ' https://alerts.example.org/feed\n' }
  expect(toProviderInput({ ...values, kind: 'feed', feed }).feed?.url).toBe(
    'https://alerts.example.org/feed',
  )
})
