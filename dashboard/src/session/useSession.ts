import { createContext, use } from 'react'
import type { Schemas } from '../api'

export const SessionContext = createContext<Schemas['Session'] | null>(null)

/** The signed-in user and their organization, which is null for an operator. */
export function useSession(): Schemas['Session'] {
  const session = use(SessionContext)
  if (!session) throw new Error('useSession requires a SessionContext provider.')
  return session
}
