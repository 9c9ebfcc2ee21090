import { scheduleDisplayLookup, type DisplayLookup } from '../displayLookup'
import { useEffect, useState } from 'react'

/** Null until the server has answered for exactly this name. */
export function useDisplayLookup(serverUrl: string | null, name: string): DisplayLookup | null {
  const [result, setResult] = useState<{ name: string; lookup: DisplayLookup }>()
  useEffect(
    () => scheduleDisplayLookup(serverUrl, name, (lookup) => setResult({ name, lookup })),
    [serverUrl, name],
  )
  return result?.name === name ? result.lookup : null
}
