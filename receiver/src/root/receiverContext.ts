import { createContext, useContext } from 'react'
import type { Features } from './features'
import type { Receiver } from './receiver'

export const ReceiverContext = createContext<Receiver<Features> | null>(null)

export function useReceiver(): Receiver<Features> {
  const receiver = useContext(ReceiverContext)
  if (!receiver) throw new Error('useReceiver was called outside ReceiverContext')
  return receiver
}
