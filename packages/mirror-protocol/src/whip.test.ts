import { describe, expect, it } from 'vitest'
import { getWhipEndpointPath, normalizeConnectionName } from './whip'

describe('connection names', () => {
  it.each([
    ['Room 204', 'room204'],
    ['  ROOM-204! ', 'room204'],
    ['Salle de Réunion', 'salledereunion'],
    ['会議室　３', '会議室3'],
  ])('normalizes %j to %j', (name, expectedKey) => {
    expect(normalizeConnectionName(name)).toBe(expectedKey)
  })

  it('keeps path syntax in a name out of the endpoint path', () => {
    expect(getWhipEndpointPath('../Lab A/B?')).toBe('/whip/labab')
  })
})
