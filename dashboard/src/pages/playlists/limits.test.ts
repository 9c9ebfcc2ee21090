import { describe, expect, it } from 'vitest'
import openApi from '../../../../server/openapi.json'
import { DURATION_RANGE_SEC, LIMITS } from './limits'

type Properties = Record<string, { maxLength?: number; maxItems?: number }>

describe('the limits of the playlist editor', () => {
  it.each(Object.entries(LIMITS))('match the server’s for %s', (schemaName, limits) => {
    const schema = openApi.components.schemas[schemaName as keyof typeof LIMITS]
    const serverLimits = Object.entries(schema.properties as Properties)
      .map(([name, { maxLength, maxItems }]) => [name, maxLength ?? maxItems])
      .filter(([, limit]) => limit !== undefined)
    expect(limits).toEqual(Object.fromEntries(serverLimits))
  })

  it('match the server’s for a duration', () => {
    expect(openApi.components.schemas.PlaylistItemInput.oneOf.at(-1)).toMatchObject({
      properties: { durationSec: DURATION_RANGE_SEC },
    })
  })
})
