import type { SenderState } from '@hallbeam/mirror-protocol/sender'
import { useEffect, useState } from 'react'
import { BackHandler } from 'react-native'
import { useAppModel } from '../root/appContext'
import { useIsForeground } from '../root/useIsForeground'

/** Ties the sender's state to the phone: its back button, screen lock, haptics and notifications. */
export function useSessionEffects(state: SenderState): { isNotificationBlocked: boolean } {
  const { sender, services } = useAppModel()
  const { system } = services
  const isForeground = useIsForeground()
  const isPresenting = state.phase === 'presenting'
  const promptId = isPresenting ? state.presentation.takeoverRequest?.promptId : undefined
  const [isNotificationBlocked, setIsNotificationBlocked] = useState(false)

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const { phase } = sender.store.getState()
      // A stray back gesture must not end a presentation in front of a room.
      if (phase !== 'presenting') sender.stop()
      return phase !== 'idle'
    })
    return () => subscription.remove()
  }, [sender])

  useEffect(() => {
    if (!isPresenting) return
    system.setKeepAwake(true)
    return () => system.setKeepAwake(false)
  }, [isPresenting, system])

  useEffect(() => {
    if (promptId !== undefined) system.vibrate()
  }, [promptId, system])

  useEffect(() => {
    if (!isPresenting || !isForeground) return
    void system.isSharingNotificationBlocked().then(setIsNotificationBlocked)
  }, [isPresenting, isForeground, system])

  return { isNotificationBlocked }
}
