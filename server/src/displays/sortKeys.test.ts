import { expect, it } from 'vitest'
import { toVersionRank } from './sortKeys.js'

it('ranks versions numerically, with a pre-release below its release', () => {
  const versions = ['unknown', '0.9.0', '1.2.0-beta.1', '1.2.0', '1.2.1', '1.10.0', '2.0.0']
  const ranks = versions.map(toVersionRank)
  expect(ranks).toEqual([...new Set(ranks)].sort((first, second) => first - second))
})

it('ignores omitted zeros and build metadata', () => {
  expect(new Set(['1.2', '1.2.0', '1.2.0+45'].map(toVersionRank)).size).toBe(1)
})
