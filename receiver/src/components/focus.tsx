import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  type ReactElement,
  type ReactNode,
} from 'react'
import { create } from 'zustand'
import type { RemoteControl, RemoteKey } from '../platform/remoteControl'

export const RemoteControlContext = createContext<RemoteControl | null>(null)
const InputEnabledContext = createContext(true)
const FocusGroupIdContext = createContext<string | undefined>(undefined)

/** The IDs of the open focus groups, oldest first. */
const useFocusStack = create<{ groupIds: string[] }>(() => ({ groupIds: [] }))

/** True when the remote currently acts on the caller's group, or on no group if it is in none. */
export function useIsInputActive(): boolean {
  const isEnabled = useContext(InputEnabledContext)
  const groupId = useContext(FocusGroupIdContext)
  const isTopmost = useFocusStack((stack) => stack.groupIds.at(-1) === groupId)
  return isEnabled && isTopmost
}

/** Calls `handler` for each remote key while `useIsInputActive` holds for the caller. */
export function useRemoteKey(handler: (key: RemoteKey) => void): void {
  const remoteControl = useContext(RemoteControlContext)
  const isActive = useIsInputActive()
  const handleKey = useEffectEvent(handler)
  useEffect(() => {
    if (isActive) return remoteControl?.onKey((key) => handleKey(key))
  }, [remoteControl, isActive])
}

interface InputScopeProps {
  isEnabled: boolean
  children: ReactNode
}

/** Takes the remote away from a layer that another one covers. */
export function InputScope({ isEnabled, children }: InputScopeProps): ReactElement {
  const isParentEnabled = useContext(InputEnabledContext)
  return <InputEnabledContext value={isParentEnabled && isEnabled}>{children}</InputEnabledContext>
}

interface FocusGroupProps {
  onBack?(): void
  onKey?(key: RemoteKey): void
  children: ReactNode
}

/**
 * A screen or dialog that owns the remote. Only the newest open group has focusable controls and
 * receives keys, so focus cannot move to a covered control. It adds no view.
 */
export function FocusGroup({ onBack, onKey, children }: FocusGroupProps): ReactElement {
  const groupId = useId()
  const isEnabled = useContext(InputEnabledContext)
  useLayoutEffect(() => {
    if (!isEnabled) return
    useFocusStack.setState(({ groupIds }) => ({ groupIds: [...groupIds, groupId] }))
    return () =>
      useFocusStack.setState(({ groupIds }) => ({
        groupIds: groupIds.filter((id) => id !== groupId),
      }))
  }, [groupId, isEnabled])

  return (
    <FocusGroupIdContext value={groupId}>
      <KeyListener onBack={onBack} onKey={onKey} />
      {children}
    </FocusGroupIdContext>
  )
}

function KeyListener({ onBack, onKey }: Omit<FocusGroupProps, 'children'>): null {
  useRemoteKey((key) => (key === 'back' && onBack ? onBack() : onKey?.(key)))
  return null
}
